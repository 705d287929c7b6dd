import type { EdgeMap, EdgePoint } from './findEdgePoints';
import { clipLine, fitLine, type Line } from './line';

const ANGLE_COUNT = 120;
/** A point votes for this many angles on each side of its own, because its normal is noisy. */
const ANGLE_SPREAD = 4;
const DISTANCE_BIN_PX = 1.5;
/** Points below this weight are mostly texture. They can support a line but do not propose one. */
const MIN_VOTER_WEIGHT = 0.2;
const MIN_LINE_WEIGHT = 6;
const MAX_PEAK_COUNT = 160;
/** Lines of print share one direction. A limit for each keeps room for the other two sides. */
const MAX_LINES_PER_DIRECTION = 20;
const SAME_DIRECTION_COSINE = Math.cos(Math.PI / 6);
const MAX_LINE_COUNT = 40;
/** An edge point belongs to a line if their normals differ by less than this angle. */
export const MIN_ALIGNMENT_COSINE = Math.cos(Math.PI / 7);

const COSINES = Float32Array.from({ length: ANGLE_COUNT }, (_, index) =>
  Math.cos((Math.PI * index) / ANGLE_COUNT),
);
const SINES = Float32Array.from({ length: ANGLE_COUNT }, (_, index) =>
  Math.sin((Math.PI * index) / ANGLE_COUNT),
);

/** Votes by the angle of a line's normal (rows) and its distance from the image centre (columns). */
interface Accumulator {
  votes: Float32Array;
  columnCount: number;
}

/** Finds the strongest straight lines with a Hough transform. Gaps in a line do not matter. */
export function findLines(edges: EdgeMap): Line[] {
  const claimedPoints = new Set<EdgePoint>();
  const found: { line: Line; weight: number }[] = [];
  for (const peak of findPeaks(edges, accumulateVotes(edges))) {
    // A peak whose points belong to a stronger line is an echo of that line.
    const points = collectPoints(edges, peak, claimedPoints);
    if (sumWeights(points) < MIN_LINE_WEIGHT) continue;
    const line = fitLine(points);
    points.forEach(point => claimedPoints.add(point));
    found.push({ line, weight: sumWeights(points) });
  }
  found.sort((first, second) => second.weight - first.weight);
  return selectLines(found.map(({ line }) => line));
}

function accumulateVotes({ width, height, points }: EdgeMap): Accumulator {
  const columnCount = 2 * Math.ceil(Math.hypot(width, height) / 2 / DISTANCE_BIN_PX) + 2;
  const votes = new Float32Array(ANGLE_COUNT * columnCount);
  const centerColumn = columnCount / 2;
  for (const { x, y, normalX, normalY, weight } of points) {
    if (weight < MIN_VOTER_WEIGHT) continue;
    const binX = (x - width / 2) / DISTANCE_BIN_PX;
    const binY = (y - height / 2) / DISTANCE_BIN_PX;
    const ownRow = Math.round((Math.atan2(normalY, normalX) / Math.PI + 2) * ANGLE_COUNT);
    for (let unwrapped = ownRow - ANGLE_SPREAD; unwrapped <= ownRow + ANGLE_SPREAD; unwrapped++) {
      const row = unwrapped % ANGLE_COUNT;
      const column = (binX * COSINES[row] + binY * SINES[row] + centerColumn) | 0;
      votes[row * columnCount + column] += weight;
    }
  }
  return { votes, columnCount };
}

/** Returns the lines at the local maxima of the votes, strongest first. */
function findPeaks({ width, height }: EdgeMap, { votes, columnCount }: Accumulator): Line[] {
  const peakIndexes: number[] = [];
  for (let index = 0, count = votes.length; index < count; index++) {
    const value = votes[index];
    if (value < MIN_LINE_WEIGHT || value < votes[index - 1] || value <= votes[index + 1]) continue;
    if (value < votes[index - columnCount] || value <= votes[index + columnCount]) continue;
    peakIndexes.push(index);
  }
  peakIndexes.sort((first, second) => votes[second] - votes[first]);
  return peakIndexes.slice(0, MAX_PEAK_COUNT).map(index => {
    const row = Math.floor(index / columnCount);
    const distance = ((index % columnCount) + 0.5 - columnCount / 2) * DISTANCE_BIN_PX;
    return {
      x: width / 2 + distance * COSINES[row],
      y: height / 2 + distance * SINES[row],
      directionX: -SINES[row],
      directionY: COSINES[row],
    };
  });
}

function collectPoints(edges: EdgeMap, line: Line, claimedPoints: Set<EdgePoint>): EdgePoint[] {
  const [start, end] = clipLine(line, edges.width, edges.height);
  const step = 1 / Math.max(Math.abs(line.directionX), Math.abs(line.directionY));
  const points: EdgePoint[] = [];
  for (let position = start; position < end; position += step) {
    const point = findAlignedPoint(edges, line, position);
    if (point && !claimedPoints.has(point)) points.push(point);
  }
  return points;
}

/** Returns an edge point that runs along `line` within one pixel of `position`, if any. */
export function findAlignedPoint(
  { width, points, pointIndexes }: EdgeMap,
  { x, y, directionX, directionY }: Line,
  position: number,
): EdgePoint | undefined {
  const index = ((y + position * directionY) | 0) * width + ((x + position * directionX) | 0);
  const stride = directionX * directionX > 0.5 ? width : 1;
  let pointIndex = pointIndexes[index];
  if (pointIndex < 0) pointIndex = pointIndexes[index - stride];
  if (pointIndex < 0) pointIndex = pointIndexes[index + stride];
  if (!(pointIndex >= 0)) return undefined;
  const point = points[pointIndex];
  const alignment = point.normalY * directionX - point.normalX * directionY;
  return alignment * alignment > MIN_ALIGNMENT_COSINE ** 2 ? point : undefined;
}

function sumWeights(points: EdgePoint[]): number {
  return points.reduce((sum, point) => sum + point.weight, 0);
}

function selectLines(linesByWeight: Line[]): Line[] {
  const selected: Line[] = [];
  for (const line of linesByWeight) {
    const similarLines = selected.filter(
      other =>
        Math.abs(line.directionX * other.directionX + line.directionY * other.directionY) >
        SAME_DIRECTION_COSINE,
    );
    if (similarLines.length < MAX_LINES_PER_DIRECTION) selected.push(line);
  }
  return selected.slice(0, MAX_LINE_COUNT);
}
