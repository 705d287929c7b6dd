import type { Size } from '@/core/geometry';
import { getPolygonArea, isConvexClockwise, type Quadrilateral } from '@/core/polygon';
import { findCrossings, type Crossing, type CrossingTable } from './crossings';
import type { LineTrace } from './traceLine';

const MIN_SIDE_SAMPLE_COUNT = 7;
/** The mean of support and contrast, 0 to 1, below which a side is not considered. */
const MIN_EVIDENCE = 0.2;
const ONSET_WEIGHT = 0.5;
/** The rank that a fully supported side gains for each sample of its length. */
const LENGTH_WEIGHT = 0.008;
const MIN_AREA_FRACTION = 0.025;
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

/** Shortlists the convex quadrilaterals of four lines by a rank that is cheap to compute. */
export function findCandidates(traces: LineTrace[], imageSize: Size): Candidate[] {
  const table = findCrossings(traces, imageSize);
  const shortlist: { rank: number; candidate: Candidate }[] = [];
  let minRank = 0;
  const trimShortlist = (): void => {
    shortlist.sort((first, second) => second.rank - first.rank).splice(MAX_CANDIDATE_COUNT);
    minRank = shortlist[MAX_CANDIDATE_COUNT - 1]?.rank ?? 0;
  };
  visitLineCycles(table, (rank, first, second, third, fourth) => {
    if (rank <= minRank) return;
    const candidate = createCandidate(traces, table, [first, second, third, fourth]);
    if (isPlausible(candidate, imageSize)) shortlist.push({ rank, candidate });
    if (shortlist.length === 2 * MAX_CANDIDATE_COUNT) trimShortlist();
  });
  trimShortlist();
  return shortlist.map(({ candidate }) => candidate);
}

/** Favours a long edge that stops at both corners. -Infinity if it cannot be a side of a page. */
function rankSide(start: Crossing | undefined, end: Crossing | undefined): number {
  if (!start || !end) return -Infinity;
  const direction = end.sampleIndex > start.sampleIndex ? 1 : -1;
  const sampleCount = direction * (end.sampleIndex - start.sampleIndex);
  const evidenceSum = direction * (end.evidenceSum - start.evidenceSum);
  if (sampleCount < MIN_SIDE_SAMPLE_COUNT || evidenceSum < MIN_EVIDENCE * sampleCount) {
    return -Infinity;
  }
  const onset = (direction * (start.onset - end.onset)) / 2;
  return evidenceSum / sampleCount + LENGTH_WEIGHT * evidenceSum + ONSET_WEIGHT * onset;
}

/**
 * Visits each cycle of four lines once, starting at its lowest index. For each pair of opposite
 * lines, any two lines that connect them close a cycle.
 */
function visitLineCycles(
  table: CrossingTable,
  visit: (rank: number, first: number, second: number, third: number, fourth: number) => void,
): void {
  for (let first = 0; first < table.length; first++) {
    for (let third = first + 1; third < table.length; third++) {
      const connectors: { line: number; rank: number }[] = [];
      for (let line = first + 1; line < table.length; line++) {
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
