import type { Size } from '@/core/geometry';
import type { EdgeMap } from './findEdgePoints';

const CELL_SIZE_PX = 4;

/** 1 for each cell of the image that holds a thin dark stroke on a bright ground. */
export interface InkMap extends Size {
  cells: Uint8Array;
}

export function createInkMap(edges: EdgeMap): InkMap {
  const width = Math.ceil(edges.width / CELL_SIZE_PX);
  const height = Math.ceil(edges.height / CELL_SIZE_PX);
  const cells = new Uint8Array(width * height);
  for (const { x, y, isInk } of edges.points) {
    if (isInk) cells[((y / CELL_SIZE_PX) | 0) * width + ((x / CELL_SIZE_PX) | 0)] = 1;
  }
  return { width, height, cells };
}

/** Returns 1 if there is ink at the pixel (x, y), and otherwise 0. */
export function getInk({ width, height, cells }: InkMap, x: number, y: number): number {
  const column = x / CELL_SIZE_PX;
  const row = y / CELL_SIZE_PX;
  const isInside = column >= 0 && column < width && row >= 0 && row < height;
  return isInside ? cells[(row | 0) * width + (column | 0)] : 0;
}
