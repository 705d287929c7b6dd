import { canPrint } from '@/billing/allowance';
import { getLocalDate } from '@/core/dates';
import { discardFiles } from '@/core/fileCleanup';
import { createId } from '@/core/ids';
import type { RunTask } from '@/core/task';
import { buildPrintFile, type PrintFile } from '@/printing/buildPrintFile';
import { createJobThumbnail } from '@/printing/jobThumbnail';
import { PAPERS } from '@/printing/paper';
import { listJobFiles, type PrintJob } from '@/printing/printJob';
import type { PrintResult } from '@/services/PrintDialog';
import type { Services } from '@/services/Services';
import type { AppStores } from './createAppStores';
import { findDraft } from './draftsStore';
import { getAllowance } from './getAllowance';

export type PrintOutcome = PrintResult | { status: 'limitReached' } | { status: 'alreadyPrinting' };

/**
 * Takes a draft through rendering and the print dialog. Each dialog adds a job to History, and the
 * draft stays for another try. Rejects, with no job added, if the file cannot be built.
 */
export async function printDraft(
  services: Services,
  stores: AppStores,
  draftId: string,
  runTask: RunTask,
): Promise<PrintOutcome> {
  const draft = findDraft(stores.drafts.getState(), draftId);
  if (draft?.status !== 'draft') return { status: 'alreadyPrinting' };
  if (!canPrint(getAllowance(stores, services.clock))) return { status: 'limitReached' };

  const { updateDraft } = stores.drafts.getState();
  updateDraft(draftId, { status: 'rendering' });
  try {
    // The preview can close, and History can be cleared, before the dialog does.
    return await stores.files.retainFiles(listJobFiles(draft), async () => {
      const file = await runTask('Preparing to print', task =>
        buildPrintFile(services, draft, task),
      );
      updateDraft(draftId, { status: 'sent' });
      return sendJob(services, stores, createSentJob(services, draft, file), file);
    });
  } finally {
    updateDraft(draftId, { status: 'draft' });
  }
}

function createSentJob({ clock }: Services, draft: PrintJob, file: PrintFile): PrintJob {
  return {
    ...draft,
    id: createId(),
    status: 'sent',
    pageCount: file.pageCount,
    sheetCount: file.sheetCount,
    createdAt: clock.getTime().toISOString(),
    localDate: getLocalDate(clock),
  };
}

async function sendJob(
  services: Services,
  stores: AppStores,
  job: PrintJob,
  file: PrintFile,
): Promise<PrintResult> {
  const { addJob, finishJob, attachThumbnail, pruneHistory } = stores.history.getState();
  let result: PrintResult;
  try {
    // The stored job is the reservation of a free print, so it precedes the dialog.
    await addJob(job);
    result = await services.printDialog.printFile({
      path: file.path,
      jobName: job.title,
      paper: PAPERS[job.options.paper],
      orientation: file.orientation,
      color: job.options.color,
      isDuplex: job.options.duplex,
    });
  } finally {
    await discardFiles(services.fileStorage, [file.path]);
  }

  // The dialog's result stands even if these writes fail: a job that stays stored as sent counts as
  // a print, and the next print prunes again.
  await Promise.allSettled([
    finishJob(job, result),
    createJobThumbnail(services, job).then(thumbnailUri => attachThumbnail(job.id, thumbnailUri)),
    pruneHistory(),
  ]);
  return result;
}
