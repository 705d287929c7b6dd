import { PDFString } from '@cantoo/pdf-lib';
import { flattenPage } from '../../support/annotatedPages';

const XFA = PDFString.of('<xdp:xdp/>');

describe('an XFA form', () => {
  it('is refused, with the cause, if its pages are only a placeholder', async () => {
    const page = flattenPage({
      annotations: [],
      form: { XFA, Fields: [] },
      catalog: { NeedsRendering: true },
    });
    await expect(page).rejects.toThrow('This form only opens in Adobe Acrobat Reader');
  });

  it('prints its ordinary fields if it is static', async () => {
    const field = { Subtype: 'Widget', FT: 'Tx', V: PDFString.of('Filled') };
    expect((await flattenPage({ annotations: [field], form: { XFA } })).text).toBe('Filled');
  });
});
