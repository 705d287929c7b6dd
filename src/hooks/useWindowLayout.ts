import { useWindowDimensions } from 'react-native';

const WIDE_MIN_WIDTH = 700;
const NARROW_MAX_WIDTH = 359;
const SHORT_MAX_HEIGHT = 500;
const COMPACT_MAX_HEIGHT = 700;
const LARGE_TEXT_MIN_SCALE = 1.3;

export interface WindowLayout {
  /** A tablet, or a phone in landscape. */
  isWide: boolean;
  isTablet: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** A small phone, or a phone in landscape. */
  isCompact: boolean;
  /** A line holds little text, because of the window's width or the font scale. */
  isNarrow: boolean;
  /** Rows need to stack. */
  hasLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isShort = height <= SHORT_MAX_HEIGHT && width > height;
  const isWide = width >= WIDE_MIN_WIDTH || isShort;
  return {
    isWide,
    isTablet: isWide && !isShort,
    isShort,
    isCompact: height <= COMPACT_MAX_HEIGHT,
    isNarrow: width / fontScale <= NARROW_MAX_WIDTH,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}
