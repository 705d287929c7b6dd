/** The Rec. 601 weights, which JPEG uses for its own luma channel. */
const LUMA_ROW = [0.299, 0.587, 0.114, 0, 0];
const ALPHA_ROW = [0, 0, 0, 1, 0];

/** A 4 x 5 colour matrix in row-major order, for `skia.ColorFilter.MakeMatrix`. */
export const GRAYSCALE_MATRIX = [...LUMA_ROW, ...LUMA_ROW, ...LUMA_ROW, ...ALPHA_ROW];
