import type { PrintJob } from '@/printing/printJob';

export const SOURCE_LABELS: Record<PrintJob['sourceType'], string> = {
  photos: 'Photos',
  document: 'Document',
  scan: 'Scan',
  note: 'Note',
  shared: 'Shared',
};

export const STATUS_LABELS: Record<PrintJob['status'], string> = {
  draft: 'Draft',
  rendering: 'Preparing',
  sent: 'Sent',
  completed: 'Completed',
  cancelled: 'Cancelled',
  failed: 'Failed',
};
