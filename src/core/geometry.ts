import * as v from 'valibot';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The origin is at the top left. */
export type Rect = Point & Size;

/** Clockwise degrees. */
export const RotationSchema = v.picklist([0, 90, 180, 270]);
export type Rotation = v.InferOutput<typeof RotationSchema>;

export function rotateClockwise(rotation: Rotation): Rotation {
  return ((rotation + 90) % 360) as Rotation;
}

export function rotateSize(size: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? size : { width: size.height, height: size.width };
}

/** Returns the largest scale at which `size` fits inside `bounds`. */
export function getFitScale(size: Size, bounds: Size): number {
  return Math.min(bounds.width / size.width, bounds.height / size.height);
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function convertMmToPt(millimeters: number): number {
  return (millimeters * 72) / 25.4;
}
