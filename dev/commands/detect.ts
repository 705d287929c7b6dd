import { join } from 'node:path';
import sharp from 'sharp';
import { createFilePath } from '@/core/paths';
import { getRectCorners, scaleCorners } from '@/core/polygon';
import { detectPage } from '@/scanning/detection/detectPage';
import { importScanPage } from '@/scanning/pageImages';
import { getIntersectionOverUnion } from '../detection/getIntersectionOverUnion';
import { readManifest, type ManifestEntry } from '../detection/manifest';
import { createIncomingFile } from '../node/createIncomingFile';
import { createNodeServices, type NodeServices } from '../node/createNodeServices';
import { resolveArgumentPath } from '../node/resolveArgumentPath';

const USAGE = 'Usage: npm run --silent detect -- DIRECTORY';
const GOOD_IOU = 0.9;

interface PhotoResult {
  file: string;
  /** In pixels of the upright photo. Null if the app would start on the whole image. */
  corners: number[][] | null;
  status: 'detected' | 'whole image' | 'unreadable';
  /** Undefined if the manifest has no corners for the photo. */
  iou?: number;
}

/** Imports the photo and detects its page, as the scanner does. */
async function detectPhoto(
  services: NodeServices,
  directory: string,
  entry: ManifestEntry,
): Promise<PhotoResult> {
  const photoFile = join(directory, entry.file);
  const page = await importScanPage(services, createIncomingFile(photoFile), () =>
    createFilePath('assets', 'jpg'),
  );
  const quad = await detectPage(services, page.previewUri);
  // The import can rescale the photo, so the size comes from the original file.
  const { autoOrient: size } = await sharp(photoFile).metadata();
  const corners = quad ? scaleCorners(quad, size) : getRectCorners({ x: 0, y: 0, ...size });
  const expectedCorners = entry.corners?.map(([x, y]) => ({ x, y }));
  return {
    file: entry.file,
    corners: quad ? corners.map(({ x, y }) => [x, y].map(value => Number(value.toFixed(1)))) : null,
    status: quad ? 'detected' : 'whole image',
    iou: expectedCorners && getIntersectionOverUnion(expectedCorners, corners),
  };
}

function printTable(results: PhotoResult[]): void {
  console.table(
    results.map(({ file, status, iou }) => ({ file, status, IoU: iou?.toFixed(3) ?? '-' })),
  );
  const ious = results.flatMap(({ iou }) => iou ?? []);
  if (ious.length === 0) return;
  const meanIou = ious.reduce((sum, iou) => sum + iou) / ious.length;
  const goodCount = ious.filter(iou => iou >= GOOD_IOU).length;
  console.log(
    `Mean IoU ${meanIou.toFixed(3)}; ${goodCount} of ${ious.length} at IoU >= ${GOOD_IOU}`,
  );
}

async function detectDirectory(directory: string): Promise<void> {
  const services = await createNodeServices();
  const results: PhotoResult[] = [];
  for (const entry of readManifest(directory)) {
    try {
      results.push(await detectPhoto(services, directory, entry));
    } catch (error) {
      console.error(`${entry.file}: ${String(error)}`);
      const iou = entry.corners ? 0 : undefined;
      results.push({ file: entry.file, corners: null, status: 'unreadable', iou });
    }
  }
  printTable(results);
  console.log(JSON.stringify(results.map(({ file, corners }) => ({ file, corners }))));
}

const [directory] = process.argv.slice(2);
if (directory) {
  detectDirectory(resolveArgumentPath(directory)).catch((error: unknown) => {
    console.error(String(error));
    process.exitCode = 1;
  });
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
