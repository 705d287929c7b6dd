import { getCrossProduct, getPolygonArea, getVertex } from '@/core/polygon';
import type { ScoredCandidate } from './scoreCandidate';

/** A page is at least this many times larger than a picture on it. */
const MIN_PAGE_TO_PICTURE_AREA_RATIO = 1.3;

/**
 * Returns the candidate with the highest score. A picture printed on a page can outscore the page,
 * so a dark candidate yields to a probable page around it.
 */
export function selectPage(candidates: ScoredCandidate[]): ScoredCandidate | undefined {
  const sorted = [...candidates].sort((first, second) => second.score - first.score);
  const best = sorted.at(0);
  if (!best?.isDarkerThanOutside) return best;
  return sorted.find(other => other.score > 0 && isEnclosing(other, best)) ?? best;
}

function isEnclosing({ corners }: ScoredCandidate, inner: ScoredCandidate): boolean {
  return (
    getPolygonArea(corners) >= MIN_PAGE_TO_PICTURE_AREA_RATIO * getPolygonArea(inner.corners) &&
    corners.every((start, index) =>
      inner.corners.every(
        point => getCrossProduct(start, getVertex(corners, index + 1), point) > 0,
      ),
    )
  );
}
