import { getDistance } from '@/core/polygon';
import type { EdgeMap, EdgePoint } from './findEdgePoints';
import { findSegments } from './findSegments';
import { fitLine, getAngleSine, getLineOffset, type Line } from './line';

const MAX_SEGMENT_COUNT = 250;
const MIN_LINE_WEIGHT = 3;
/** A segment joins a line if its centre is this close to it. */
const MAX_OFFSET_PX = 2;
/** The tolerance grows by this much for each pixel of distance, because paper is seldom flat. */
const OFFSET_SLOPE = 0.015;
const MAX_MERGE_SINE = Math.sin(Math.PI / 24);
/** Lines of print share one direction. A limit for each keeps room for the other two sides. */
const MAX_LINES_PER_DIRECTION = 20;
const SAME_DIRECTION_COSINE = Math.cos(Math.PI / 9);
const MAX_LINE_COUNT = 66;

interface FittedLine {
  line: Line;
  points: EdgePoint[];
  weight: number;
}

/** Returns the strongest straight lines. Collinear segments merge, which bridges a finger or a pen. */
export function findLines(edges: EdgeMap): Line[] {
  const segments = sortByWeight(findSegments(edges).map(fitPoints)).slice(0, MAX_SEGMENT_COUNT);
  const merged: FittedLine[] = [];
  for (const segment of segments) {
    const index = merged.findIndex(({ line }) => isCollinear(line, segment.line));
    if (index < 0) merged.push(segment);
    else merged[index] = fitPoints([...merged[index].points, ...segment.points]);
  }
  const strongLines = sortByWeight(merged).filter(({ weight }) => weight >= MIN_LINE_WEIGHT);
  return selectLines(strongLines.map(({ line }) => line));
}

function fitPoints(points: EdgePoint[]): FittedLine {
  return { line: fitLine(points), points, weight: sumWeights(points) };
}

function sortByWeight(lines: FittedLine[]): FittedLine[] {
  return lines.sort((first, second) => second.weight - first.weight);
}

/** The origin of a fitted line is the centre of its points. */
function isCollinear(line: Line, other: Line): boolean {
  if (Math.abs(getAngleSine(line, other)) > MAX_MERGE_SINE) return false;
  const distance = getDistance(line, other);
  return Math.abs(getLineOffset(line, other)) < MAX_OFFSET_PX + OFFSET_SLOPE * distance;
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
