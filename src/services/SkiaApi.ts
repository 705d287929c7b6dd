import type { Skia } from '@shopify/react-native-skia';

/** Skia's imperative API: the native one on a phone, CanvasKit's elsewhere. */
export type SkiaApi = typeof Skia;
