import { clampValue } from '@/core/geometry';
import { getPolygonArea } from '@/core/polygon';
import type { RgbaImage } from '@/imaging/resampling';
import type { Candidate } from './findCandidates';

export function scoreCandidate(image: RgbaImage, { corners, sides }: Candidate): number {
  const evidence = sides.map(({ trace, startIndex, endIndex }) => {
    const start = clampValue(startIndex, 0, trace.sampleCount);
    const end = clampValue(endIndex, 0, trace.sampleCount);
    const sum =
      trace.support[end] - trace.support[start] + trace.contrast[end] - trace.contrast[start];
    return sum / (endIndex - startIndex) / 2;
  });
  const area = getPolygonArea(corners) / (image.width * image.height);
  return evidence.reduce((a, b) => a + b) + Math.min(...evidence) + 0.4 * Math.log(area) - 1;
}
