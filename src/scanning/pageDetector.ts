import { createSerialQueue } from '@/core/serialQueue';
import type { ImagingServices } from '@/imaging/skiaImages';
import { detectPage } from './detection/detectPage';
import { FULL_QUAD, type Quad } from './pageEdit';
import type { ScanPage } from './scanDoc';

/** Resolves the whole image if no page is found. Never rejects. */
export type DetectQuad = (page: ScanPage) => Promise<Quad>;

/** Detects each page once, one at a time, so that a batch can start before its review opens. */
export function createPageDetector(services: ImagingServices): DetectQuad {
  const enqueue = createSerialQueue();
  const quadsByPageId = new Map<string, Promise<Quad>>();
  return page => {
    const quad =
      quadsByPageId.get(page.id) ??
      enqueue(() => detectPage(services, page.previewUri)).then(
        detectedQuad => detectedQuad ?? FULL_QUAD,
        () => FULL_QUAD,
      );
    quadsByPageId.set(page.id, quad);
    return quad;
  };
}
