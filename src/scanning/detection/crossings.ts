import { clampValue, type Point, type Size } from '@/core/geometry';
import { getAngleSine, getCrossingPosition, getLinePoint } from './line';
import { getRangeMean, getSampleIndex, type LineTrace } from './traceLine';

const MIN_CORNER_SINE = Math.sin(Math.PI / 4);
/** How far outside the image a corner can be, as a fraction of the image's size. */
const MAX_CORNER_OVERHANG = 0.12;
const CORNER_SAMPLE_COUNT = 5;
/** The image's frame has no edge, but a page can run out of the photo. */
const FRAME_EVIDENCE = 0.25;

/** Where another line crosses a traced line, which is a possible corner of the page. */
export interface Crossing {
  point: Point;
  sampleIndex: number;
  /** The running sum of the line's edge evidence at the crossing. */
  evidenceSum: number;
  /** 1 if the line's edge starts at the crossing, -1 if it ends there, 0 if it does not change. */
  onset: number;
}

/** `table[line][other]` is undefined where the two lines cannot form a corner. */
export type CrossingTable = (Crossing | undefined)[][];

export function findCrossings(traces: LineTrace[], imageSize: Size): CrossingTable {
  return traces.map(trace => traces.map(other => findCrossing(trace, other, imageSize)));
}

function findCrossing(trace: LineTrace, other: LineTrace, size: Size): Crossing | undefined {
  if (Math.abs(getAngleSine(trace.line, other.line)) < MIN_CORNER_SINE) return undefined;
  const position = getCrossingPosition(trace.line, other.line);
  const point = getLinePoint(trace.line, position);
  const centerDistance = Math.max(
    Math.abs(point.x / size.width - 0.5),
    Math.abs(point.y / size.height - 0.5),
  );
  if (centerDistance > 0.5 + MAX_CORNER_OVERHANG) return undefined;
  const sampleIndex = getSampleIndex(trace, position);
  const index = clampValue(sampleIndex, 0, trace.sampleCount);
  return {
    point,
    sampleIndex,
    evidenceSum: trace.isFrame
      ? index * FRAME_EVIDENCE
      : (trace.support[index] + trace.contrast[index]) / 2,
    onset:
      getRangeMean(trace.support, sampleIndex, sampleIndex + CORNER_SAMPLE_COUNT) -
      getRangeMean(trace.support, sampleIndex - CORNER_SAMPLE_COUNT, sampleIndex),
  };
}
