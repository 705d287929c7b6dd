import { printDraft } from '@/store/printDraft';
import { importAssets } from '../support/imports';
import { inspectPdfPages } from '../support/pdfs';
import { createPageChoice, createRedPdf } from '../support/printContent';
import { launchApp, runDetachedTask } from '../support/printJobs';

it('reprints a job after a restart with its page choices and an added PDF', async () => {
  const firstApp = await launchApp();
  const assets = await importAssets(firstApp.services, [await createRedPdf(3)]);
  const pageChoices = [createPageChoice(assets[0], 0, { isIncluded: false })];
  const firstDraftId = firstApp.stores.drafts
    .getState()
    .createDraft({ title: 'Lease', sourceType: 'document', assets, pageChoices });
  await printDraft(firstApp.services, firstApp.stores, firstDraftId, runDetachedTask);

  const { services, stores } = await launchApp(firstApp);
  const [job] = stores.history.getState().jobs;
  const draftId = stores.drafts.getState().createDraft(job);
  const addedAssets = await importAssets(services, [await createRedPdf(1)], {
    jobAssets: job.assets,
  });
  await stores.drafts.getState().addAssets(draftId, addedAssets);
  await printDraft(services, stores, draftId, runDetachedTask);

  const pages = await inspectPdfPages(services.printDialog.requests[0].pdfBytes);
  expect(pages.map(page => page.text)).toEqual(['Page 2', 'Page 3', 'Page 1']);
});
