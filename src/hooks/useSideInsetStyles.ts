import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Returns styles that extend a view's background under the side inset that `Screen` leaves. The view's
 * content stays inside the safe area.
 */
export function useSideInsetStyles(): Record<'left' | 'right', ViewStyle> {
  const { left, right } = useSafeAreaInsets();
  return {
    left: { marginLeft: -left, paddingLeft: left },
    right: { marginRight: -right, paddingRight: right },
  };
}
