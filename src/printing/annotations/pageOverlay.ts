import {
  PDFName,
  type PDFDict,
  type PDFObject,
  type PDFOperator,
  type PDFPage,
  type PDFRef,
} from '@cantoo/pdf-lib';
import type { TextServices } from '@/notes/typesetter';
import { createSystemFont } from './text/systemFont';
import type { TextFont } from './text/textFont';

type ResourceCategory = 'ExtGState' | 'Font' | 'XObject';

/** A form XObject needs a bounding box, and the page's own boxes do the clipping. */
const UNBOUNDED_BOX = [-32767, -32767, 32767, 32767];

/** The form XObject that holds all the annotations of one page. */
export class PageOverlay {
  readonly page: PDFPage;
  readonly systemFont: TextFont;
  private readonly resources: Record<ResourceCategory, PDFDict>;
  private readonly resourceNames = new Map<PDFObject, PDFName>();

  constructor(services: TextServices, page: PDFPage) {
    const { context } = page.doc;
    this.page = page;
    this.resources = {
      ExtGState: context.obj({}),
      Font: context.obj({}),
      XObject: context.obj({}),
    };
    this.systemFont = createSystemFont(services, context, image =>
      this.addResource('XObject', image),
    );
  }

  /** Returns the name by which operators refer to `resource`. */
  addResource(category: ResourceCategory, resource: PDFObject): PDFName {
    const name = this.resourceNames.get(resource) ?? PDFName.of(`R${this.resourceNames.size}`);
    this.resourceNames.set(resource, name);
    this.resources[category].set(name, resource);
    return name;
  }

  registerForm(operators: PDFOperator[]): PDFRef {
    const { context } = this.page.doc;
    return context.register(
      context.formXObject(operators, { BBox: UNBOUNDED_BOX, Resources: this.resources }),
    );
  }
}
