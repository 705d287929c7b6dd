import type { AppDriver } from './AppDriver';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'switch', 'checkbox', 'slider'];
const CHECKABLE_ROLES = ['radio', 'switch', 'checkbox'];
const CONTROL_SELECTOR = ['input', 'textarea', ...CONTROL_ROLES.map(role => `[role=${role}]`)].join(
  ', ',
);

interface Control {
  role: string;
  name: string;
  hasCheckedState: boolean;
  width: number;
  height: number;
}

/** Reads the controls that a screen reader can reach, on the topmost screen or dialog. */
function readControls(app: AppDriver): Promise<Control[]> {
  return app.page
    .locator('#root')
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter(element => !element.closest('[aria-hidden=true]'))
        .map(element => ({
          role: element.role ?? element.localName,
          name: element.ariaLabel ?? element.innerText,
          hasCheckedState: element.ariaChecked !== null,
          width: element.offsetWidth,
          height: element.offsetHeight,
        })),
    );
}

function listProblems({ role, name, hasCheckedState, width, height }: Control): string[] {
  const isTooSmall = Math.min(width, height) < MIN_TARGET_SIZE;
  return [
    name.trim() === '' && 'has no name',
    CHECKABLE_ROLES.includes(role) && !hasCheckedState && 'has no checked state',
    isTooSmall && `is ${width} × ${height}`,
  ]
    .filter(Boolean)
    .map(problem => `${role} "${name}" ${problem}`);
}

/** Describes each control that lacks a name, a state or a 44-point touch target. */
export async function findControlProblems(app: AppDriver): Promise<string[]> {
  const controls = await readControls(app);
  return controls.length === 0 ? ['the screen has no control'] : controls.flatMap(listProblems);
}
