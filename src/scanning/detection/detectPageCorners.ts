import { clampValue, type Size } from '@/core/geometry';
import { getRectCorners, getVertex, mapCorners, scaleCorners } from '@/core/polygon';
import { yieldToUi, type Task } from '@/core/task';
import type { RgbaImage } from '@/imaging/resampling';
import type { Quad } from '../pageEdit';
import { computeGradients } from './computeGradients';
import { findCandidates } from './findCandidates';
import { findEdgePoints } from './findEdgePoints';
import { findLines } from './findLines';
import { createInkMap } from './inkMap';
import { createLine, type Line } from './line';
import { refineCorners } from './refineCorners';
import { scoreCandidate } from './scoreCandidate';
import { selectPage } from './selectPage';
import { traceLine } from './traceLine';
import { trimFacingPage } from './trimFacingPage';

/** The distances in pixels in this directory are for images of these sizes. */
export const SEARCH_LONG_EDGE_PX = 320;
export const DETAIL_LONG_EDGE_PX = 960;

/** One photo at two sizes. */
export interface DetectionImages {
  search: RgbaImage;
  detail: RgbaImage;
}

export interface PageDetection {
  corners: Quad;
  /** 0 to 1. */
  confidence: number;
}

/** Finds the quadrilateral that looks most like a page. Undefined if no four lines form one. */
export async function detectPageCorners(
  { search, detail }: DetectionImages,
  task: Task,
): Promise<PageDetection | undefined> {
  const gradients = computeGradients(search);
  await yieldToUi(task);
  const edges = findEdgePoints(search, gradients);
  await yieldToUi(task);
  const lines = findLines(edges);
  await yieldToUi(task);
  const analysis = { image: search, edges, ink: createInkMap(edges) };
  const traces = [
    ...lines.map(line => traceLine(analysis, line, false)),
    ...getFrameLines(search).map(line => traceLine(analysis, line, true)),
  ];
  await yieldToUi(task);
  const candidates = findCandidates(traces, search);
  await yieldToUi(task);
  const page = selectPage(candidates.map(candidate => scoreCandidate(analysis, candidate)));
  if (!page) return undefined;
  await yieldToUi(task);
  const corners = trimFacingPage(search, page.corners);
  const detailScale = { width: detail.width / search.width, height: detail.height / search.height };
  const refinedCorners = refineCorners(detail, scaleCorners(corners, detailScale));
  return {
    corners: normalizeCorners(refinedCorners, detail),
    confidence: 1 / (1 + Math.exp(-page.score)),
  };
}

/** The edges of the image, which close a page that runs out of the photo. */
function getFrameLines({ width, height }: Size): Line[] {
  const corners = getRectCorners({ x: 0, y: 0, width, height });
  return corners.map((start, index) => createLine(start, getVertex(corners, index + 1)));
}

/** Starts `corners` at the side that points most to the right, and scales them into 0..1. */
function normalizeCorners(corners: Quad, { width, height }: Size): Quad {
  const directions = corners.map(
    (start, index) => createLine(start, getVertex(corners, index + 1)).directionX,
  );
  const topLeftIndex = directions.indexOf(Math.max(...directions));
  return mapCorners(corners, (_, index) => {
    const { x, y } = getVertex(corners, topLeftIndex + index);
    return { x: clampValue(x / width, 0, 1), y: clampValue(y / height, 0, 1) };
  });
}
