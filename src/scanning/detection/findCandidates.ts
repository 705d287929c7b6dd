import { clampValue, type Point, type Size } from '@/core/geometry';
import { getPolygonArea, isConvexClockwise, type Quadrilateral } from '@/core/polygon';
import { getAngleSine, getCrossingPosition, getLinePoint } from './line';
import { getSampleIndex, type LineTrace } from './traceLine';

const MIN_CORNER_SINE = Math.sin(Math.PI / 4.5);
/** How far outside the image a corner can be, as a fraction of the image's size. */
const MAX_CORNER_OVERHANG = 0.12;
const MIN_SIDE_SAMPLE_COUNT = 7;
/** The mean evidence at which a side neither raises nor lowers a candidate's rank. */
const NEUTRAL_EVIDENCE = 0.35;
const MIN_EVIDENCE = 0.15;
const MIN_AREA_FRACTION = 0.03;
const MAX_FRAME_SIDE_COUNT = 2;
const MAX_CANDIDATE_COUNT = 200;

/** A part of a traced line, from one corner to the next, as sample indexes. */
export interface Side {
  trace: LineTrace;
  startIndex: number;
  endIndex: number;
}

/** Both lists run clockwise, and side i starts at corner i. */
export interface Candidate {
  corners: Quadrilateral;
  sides: Side[];
}

/** Where another line crosses a line. */
interface Crossing {
  point: Point;
  sampleIndex: number;
  /** The line's running sum of evidence at the crossing. */
  evidence: number;
}

/** `table[line][other]` is undefined where the two lines cannot form a corner. */
type CrossingTable = (Crossing | undefined)[][];

/** Returns the convex quadrilaterals of four lines whose sides have the most edge evidence. */
export function findCandidates(traces: LineTrace[], imageSize: Size): Candidate[] {
  const table = traces.map(trace => traces.map(other => findCrossing(trace, other, imageSize)));
  const best: { rank: number; candidate: Candidate }[] = [];
  let minRank = 0;
  visitLineCycles(table, (rank, first, second, third, fourth) => {
    if (rank <= minRank) return;
    const candidate = createCandidate(traces, table, [first, second, third, fourth]);
    if (!isPlausible(candidate, imageSize)) return;
    best.push({ rank, candidate });
    if (best.length < 2 * MAX_CANDIDATE_COUNT) return;
    best.sort((a, b) => b.rank - a.rank).splice(MAX_CANDIDATE_COUNT);
    minRank = best[MAX_CANDIDATE_COUNT - 1].rank;
  });
  best.sort((a, b) => b.rank - a.rank).splice(MAX_CANDIDATE_COUNT);
  return best.map(({ candidate }) => candidate);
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
  const evidence = trace.isFrame ? index * 0.2 : (trace.support[index] + trace.contrast[index]) / 2;
  return { point, sampleIndex, evidence };
}

/** Returns -Infinity if the line between the crossings cannot be a side of a page. */
function rankSide(start: Crossing | undefined, end: Crossing | undefined): number {
  if (!start || !end) return -Infinity;
  const sampleCount = end.sampleIndex - start.sampleIndex;
  if (sampleCount < MIN_SIDE_SAMPLE_COUNT && sampleCount > -MIN_SIDE_SAMPLE_COUNT) return -Infinity;
  const evidence = (end.evidence - start.evidence) / sampleCount;
  return evidence < MIN_EVIDENCE
    ? -Infinity
    : evidence + (Math.abs(sampleCount) * (evidence - NEUTRAL_EVIDENCE)) / 40;
}

/** Visits once each cycle of four lines whose four sides are all possible. */
function visitLineCycles(
  table: CrossingTable,
  visit: (rank: number, first: number, second: number, third: number, fourth: number) => void,
): void {
  for (let first = 0; first < table.length; first++) {
    for (let third = first + 1; third < table.length; third++) {
      const connectors: { line: number; rank: number }[] = [];
      for (let line = first + 1; line < table.length; line++) {
        if (!table[line][first]) continue;
        const rank = rankSide(table[line][first], table[line][third]);
        if (rank === -Infinity) continue;
        for (const other of connectors) {
          const firstRank = rankSide(table[first][line], table[first][other.line]);
          if (firstRank === -Infinity) continue;
          const thirdRank = rankSide(table[third][line], table[third][other.line]);
          visit(rank + other.rank + firstRank + thirdRank, first, line, third, other.line);
        }
        connectors.push({ line, rank });
      }
    }
  }
}

function createCandidate(traces: LineTrace[], table: CrossingTable, cycle: number[]): Candidate {
  const getCrossing = (index: number, step: number): Crossing =>
    table[cycle[index]][cycle[(index + step + 4) % 4]] as Crossing;
  const getCorners = (): Quadrilateral =>
    cycle.map((_, index) => getCrossing(index, -1).point) as Quadrilateral;
  if (getPolygonArea(getCorners()) < 0) cycle.reverse();
  return {
    corners: getCorners(),
    sides: cycle.map((line, index) => ({
      trace: traces[line],
      startIndex: getCrossing(index, -1).sampleIndex,
      endIndex: getCrossing(index, 1).sampleIndex,
    })),
  };
}

function isPlausible({ corners, sides }: Candidate, { width, height }: Size): boolean {
  return (
    sides.filter(side => side.trace.isFrame).length <= MAX_FRAME_SIDE_COUNT &&
    getPolygonArea(corners) >= MIN_AREA_FRACTION * width * height &&
    isConvexClockwise(corners)
  );
}
