import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { yieldToUi, type Task } from '@/core/task';
import type { FileStorage, StoragePath } from '@/services/FileStorage';
import { decodeBase64 } from '../../pdfOutput/binaryString';

const BLOCK_BYTE_COUNT = 64 * 1024;
const MAX_CACHED_BLOCK_COUNT = 64;
const SEARCH_WINDOW_BYTE_COUNT = 16 * 1024;

/** Search windows overlap by this much, so a pattern must match no more. */
const MAX_MATCH_BYTE_COUNT = 64;

/** Random access to a file through a cache of fixed-size blocks. Text is a binary string. */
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

  /** The range must lie inside the file. Converts block by block, so that a long read yields. */
  async readBytes(start: number, end: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(end - start);
    for (let offset = start; offset < end; offset += BLOCK_BYTE_COUNT) {
      const text = await this.readText(offset, Math.min(offset + BLOCK_BYTE_COUNT, end));
      bytes.set(latin1fromString(text), offset - start);
    }
    return bytes;
  }

  /** Returns the offset of the first match from `start` on. */
  async findPattern(pattern: RegExp, start: number): Promise<number | undefined> {
    for (let offset = start; offset < this.byteCount; offset += SEARCH_WINDOW_BYTE_COUNT) {
      const text = await this.readText(
        offset,
        offset + SEARCH_WINDOW_BYTE_COUNT + MAX_MATCH_BYTE_COUNT,
      );
      const index = text.search(pattern);
      if (index >= 0 && index < SEARCH_WINDOW_BYTE_COUNT) return offset + index;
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
