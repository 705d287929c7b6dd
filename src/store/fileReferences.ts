import { discardFiles } from '@/core/fileCleanup';
import type { FileStorage, StoragePath } from '@/services/FileStorage';

/** Decides when an asset file can go. Drafts, jobs and scans can all refer to the same file. */
export interface FileReferences {
  /** Adds a function that lists the files that one store refers to at present. */
  addReferrer(listFiles: () => StoragePath[]): void;
  /** Deletes those of `paths` that no store refers to. Call it after the record is removed. */
  releaseFiles(paths: StoragePath[]): Promise<void>;
}

export function createFileReferences(fileStorage: FileStorage): FileReferences {
  const referrers: (() => StoragePath[])[] = [];
  return {
    addReferrer: listFiles => {
      referrers.push(listFiles);
    },
    releaseFiles: async paths => {
      const referencedPaths = new Set(referrers.flatMap(listFiles => listFiles()));
      const unreferencedPaths = [...new Set(paths)].filter(path => !referencedPaths.has(path));

      await discardFiles(fileStorage, unreferencedPaths);
    },
  };
}
