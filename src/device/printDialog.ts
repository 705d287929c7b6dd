import { NativeModules } from 'react-native';
import type { PaperName, PrintDialog } from '@/services/PrintDialog';
import { toNativePath } from './files/nativePaths';

/** The patched module of react-native-print, whose own types lack most of these options. */
interface PrintModule {
  /** Resolves the job name, or on cancel `undefined` (iOS) or `null` (Android). */
  print(options: {
    /** A plain path; a file URI is treated as a network address. */
    filePath: string;
    jobName: string;
    isLandscape: boolean;
    isMonochrome: boolean;
    isDuplex: boolean;
    /** Read on Android. */
    paperName: PaperName;
    /** In points. Read on iOS. */
    paperSize: { width: number; height: number };
    /** Read on iOS. */
    isPhoto: boolean;
  }): Promise<string | null | undefined>;
}

/** Android throws for an empty job name. */
const FALLBACK_JOB_NAME = 'Platen';

export const printDialog: PrintDialog = {
  async printFile({ path, jobName, paper, orientation, color, isDuplex }) {
    try {
      const submittedJobName = await (NativeModules.RNPrint as PrintModule).print({
        filePath: toNativePath(path),
        jobName: jobName || FALLBACK_JOB_NAME,
        isLandscape: orientation === 'landscape',
        isMonochrome: color === 'mono',
        isDuplex,
        paperName: paper.name,
        paperSize: { width: paper.widthPt, height: paper.heightPt },
        isPhoto: paper.isPhotoPaper,
      });
      return { status: submittedJobName ? 'completed' : 'cancelled' };
    } catch (error) {
      return { status: 'failed', message: error instanceof Error ? error.message : String(error) };
    }
  },
};
