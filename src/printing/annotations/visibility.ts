import { AnnotationFlags, PDFArray, PDFDict, type PDFObject } from '@cantoo/pdf-lib';
import { hasAnnotationFlag } from './annotation';
import { decodeText, getDictionary, getEntry, getName, listItems } from './dictionaryValues';

/** Ends the evaluation of a visibility expression that refers to itself. */
const MAX_EXPRESSION_DEPTH = 8;

/** A pop-up is the viewer's window for another annotation, and never prints. */
export function isAnnotationPrinted(annotation: PDFDict, catalog: PDFDict): boolean {
  const configuration = getDictionary(getDictionary(catalog, 'OCProperties'), 'D');
  return (
    hasAnnotationFlag(annotation, AnnotationFlags.Print) &&
    !hasAnnotationFlag(annotation, AnnotationFlags.Hidden) &&
    getName(annotation, 'Subtype') !== 'Popup' &&
    isOptionalContentPrinted(getDictionary(annotation, 'OC'), configuration)
  );
}

/** `content` is an optional content group or a membership dictionary (ISO 32000, 8.11). */
function isOptionalContentPrinted(
  content: PDFDict | undefined,
  configuration: PDFDict | undefined,
): boolean {
  if (!content || !configuration) return true;
  if (getName(content, 'Type') !== 'OCMD') return isGroupPrinted(content, configuration);
  const expression = getEntry(content, 'VE');
  if (expression) return evaluateExpression(expression, configuration, MAX_EXPRESSION_DEPTH);

  const states = listItems(getEntry(content, 'OCGs'))
    .filter(group => group instanceof PDFDict)
    .map(group => isGroupPrinted(group, configuration));
  if (states.length === 0) return true;
  switch (getName(content, 'P')) {
    case 'AllOn':
      return !states.includes(false);
    case 'AllOff':
      return !states.includes(true);
    case 'AnyOff':
      return states.includes(false);
    default:
      return states.includes(true);
  }
}

function evaluateExpression(expression: PDFObject, configuration: PDFDict, depth: number): boolean {
  if (expression instanceof PDFDict) return isGroupPrinted(expression, configuration);
  if (!(expression instanceof PDFArray) || depth === 0) return true;
  const [operator, ...operands] = listItems(expression);
  const states = operands.map(operand => evaluateExpression(operand, configuration, depth - 1));
  switch (decodeText(operator)) {
    case 'Not':
      return !states[0];
    case 'And':
      return !states.includes(false);
    default:
      return states.includes(true);
  }
}

/** A group's print state overrides its state on screen, as for a watermark that only prints. */
export function isGroupPrinted(group: PDFDict, configuration: PDFDict): boolean {
  const printState = getName(getDictionary(getDictionary(group, 'Usage'), 'Print'), 'PrintState');
  if (printState && appliesPrintUsage(group, configuration)) return printState === 'ON';
  if (listItems(getEntry(configuration, 'OFF')).includes(group)) return false;
  if (listItems(getEntry(configuration, 'ON')).includes(group)) return true;
  return getName(configuration, 'BaseState') !== 'OFF';
}

/** A group's /Usage takes effect only if the configuration's /AS lists the group for the event. */
function appliesPrintUsage(group: PDFDict, configuration: PDFDict): boolean {
  return listItems(getEntry(configuration, 'AS')).some(
    application =>
      application instanceof PDFDict &&
      getName(application, 'Event') === 'Print' &&
      listItems(getEntry(application, 'OCGs')).includes(group),
  );
}
