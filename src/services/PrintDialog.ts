import type { StoragePath } from './FileStorage';

export const PAPER_NAMES = ['A4', 'Letter', 'A5', 'Legal', '4x6', '5x7'] as const;
export type PaperName = (typeof PAPER_NAMES)[number];

export interface Paper {
  name: PaperName;
  /** The portrait size. */
  widthPt: number;
  heightPt: number;
  isPhotoPaper: boolean;
}

export interface PrintRequest {
  path: StoragePath;
  jobName: string;
  paper: Paper;
  orientation: 'portrait' | 'landscape';
  color: 'color' | 'mono';
  isDuplex: boolean;
}

/** `completed` means that the print system accepted the job. */
export type PrintResult =
  { status: 'completed' } | { status: 'cancelled' } | { status: 'failed'; message: string };

export interface PrintDialog {
  /** Never rejects. Resolves once the print system no longer reads the file. */
  printFile(request: PrintRequest): Promise<PrintResult>;
}
