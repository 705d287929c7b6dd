import { discardFiles } from '@/core/fileCleanup';
import { deletePageImages } from '@/printing/renderPageImage';
import type { FileStorage, StoragePath } from '@/services/FileStorage';

type Referrer = () => StoragePath[];

/** Decides when an asset file can go. Drafts, jobs and scans can all refer to the same file. */
export interface FileReferences {
  /** Adds a function that lists the files that one store refers to at present. */
  addReferrer(listFiles: Referrer): void;
  /**
   * Deletes those of `paths` that no store refers to, with their cached page images. Call it after
   * the record is removed. It never rejects.
   */
  releaseFiles(paths: StoragePath[]): Promise<void>;
  /** Refers to `paths` until `operation` settles, and then releases them. */
  retainFiles<Result>(paths: StoragePath[], operation: () => Promise<Result>): Promise<Result>;
}

export function createFileReferences(fileStorage: FileStorage): FileReferences {
  const referrers = new Set<Referrer>();

  async function releaseFiles(paths: StoragePath[]): Promise<void> {
    const referencedPaths = new Set([...referrers].flatMap(listFiles => listFiles()));
    const unreferencedPaths = [...new Set(paths)].filter(path => !referencedPaths.has(path));
    await discardFiles(fileStorage, unreferencedPaths);
    await deletePageImages(fileStorage, unreferencedPaths);
  }

  return {
    addReferrer: listFiles => {
      referrers.add(listFiles);
    },
    releaseFiles,
    retainFiles: async (paths, operation) => {
      const listFiles = (): StoragePath[] => paths;
      referrers.add(listFiles);
      try {
        return await operation();
      } finally {
        referrers.delete(listFiles);
        await releaseFiles(paths);
      }
    },
  };
}
