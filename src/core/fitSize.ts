import { getFitScale, type Size } from './geometry';

/** Returns the largest size with the aspect ratio of `size` that fits inside `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.max(0, getFitScale(size, bounds));
  return { width: size.width * scale, height: size.height * scale };
}
