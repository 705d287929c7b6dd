import { yieldToUi, type Task } from '@/core/task';
import type { FileStorage, StoragePath } from '@/services/FileStorage';
import { decodeBase64 } from '../../pdfOutput/binaryString';

const BLOCK_BYTE_COUNT = 64 * 1024;
const MAX_CACHED_BLOCK_COUNT = 64;

/** Random access to a file through a cache of fixed-size blocks. Results are binary strings. */
export class BlockReader {
  private readonly blocks = new Map<number, string>();

  constructor(
    private readonly fileStorage: FileStorage,
    readonly path: StoragePath,
    readonly byteCount: number,
    readonly task: Task,
  ) {}

  /** Both offsets are clamped to the file. Every read yields and honours cancel. */
  async readText(start: number, end: number): Promise<string> {
    const clampedEnd = Math.min(end, this.byteCount);
    let text = '';
    for (let offset = Math.max(start, 0); offset < clampedEnd;) {
      await yieldToUi(this.task);
      const blockStart = offset - (offset % BLOCK_BYTE_COUNT);
      const block = this.blocks.get(blockStart) ?? (await this.loadBlock(blockStart));
      text += block.slice(offset - blockStart, clampedEnd - blockStart);
      offset = blockStart + BLOCK_BYTE_COUNT;
    }
    return text;
  }

  /** Returns the offset of the first match from `start` on. A match is at most 64 bytes long. */
  async findPattern(pattern: RegExp, start: number): Promise<number | undefined> {
    const [windowByteCount, overlapByteCount] = [16 * 1024, 64];
    for (let offset = start; offset < this.byteCount; offset += windowByteCount) {
      const text = await this.readText(offset, offset + windowByteCount + overlapByteCount);
      const index = text.search(pattern);
      if (index >= 0 && index < windowByteCount) return offset + index;
    }
    return undefined;
  }

  private async loadBlock(start: number): Promise<string> {
    const base64 = await this.fileStorage.readBase64(this.path, start, start + BLOCK_BYTE_COUNT);
    if (this.blocks.size === MAX_CACHED_BLOCK_COUNT) {
      const [oldestStart] = this.blocks.keys();
      this.blocks.delete(oldestStart);
    }
    const block = decodeBase64(base64);
    this.blocks.set(start, block);
    return block;
  }
}
