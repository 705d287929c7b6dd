import { useWindowDimensions } from 'react-native';

const WIDE_MIN_WIDTH = 700;
const SHORT_MAX_HEIGHT = 500;
const LARGE_TEXT_MIN_SCALE = 1.3;

export interface WindowLayout {
  /** A tablet, or a phone in landscape. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** Rows need to stack. */
  hasLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isShort = height <= SHORT_MAX_HEIGHT && width > height;
  return {
    isWide: width >= WIDE_MIN_WIDTH || isShort,
    isShort,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}
