import { writeText } from '@/core/fileBytes';
import { deleteOnFailure } from '@/core/fileCleanup';
import { createId } from '@/core/ids';
import { createFilePath } from '@/core/paths';
import { createDetachedTask, throwIfCancelled, type Task } from '@/core/task';
import type { TextAsset } from '@/printing/asset';
import type { Services } from '@/services/Services';
import { getHeading, getTitle, type NoteContent } from './note';

/** Copies the text to a file of the job's own, which later edits and deletion leave as printed. */
export async function createNoteAsset(
  { clock, fileStorage }: Pick<Services, 'clock' | 'fileStorage'>,
  content: NoteContent,
  task: Task = createDetachedTask(),
): Promise<TextAsset> {
  const uri = createFilePath('assets', 'txt');
  await deleteOnFailure(fileStorage, uri, async () => {
    await writeText(fileStorage, uri, content.body);
    throwIfCancelled(task);
  });
  return {
    id: createId(),
    kind: 'noteRender',
    mime: 'text/plain',
    name: getTitle(content),
    heading: getHeading(content),
    uri,
    pageCount: 1,
    createdAt: clock.getTime().toISOString(),
  };
}
