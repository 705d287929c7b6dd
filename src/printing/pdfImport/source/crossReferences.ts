import type { PDFDict } from '@cantoo/pdf-lib';

/** The largest object number that the format allows. */
export const MAX_OBJECT_NUMBER = 8_388_607;

export type ObjectLocation =
  | { kind: 'free' }
  | { kind: 'file'; offset: number }
  | { kind: 'objectStream'; streamNumber: number };

/** Where the newest version of each object is. */
export interface CrossReferences {
  locations: Map<number, ObjectLocation>;
  trailer: PDFDict;
  /** Present if the table was rebuilt by scanning the file. */
  repair?: {
    /** The object streams in file order. Their objects are not yet in `locations`. */
    objectStreams: { streamNumber: number; offset: number }[];
    /** True if the file lacks its end or an object stream, so a missing object is lost content. */
    hasLostData: boolean;
  };
}
