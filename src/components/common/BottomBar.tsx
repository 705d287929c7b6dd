import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';

const MIN_BOTTOM_PADDING = 12;

interface BottomBarProps {
  children: ReactNode;
  /** The bar's background and border. */
  className?: string;
}

/** Holds a screen's main action above the home indicator, or directly above the keyboard. */
export function BottomBar({ children, className = '' }: BottomBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <View
      className={className}
      style={{ paddingBottom: Math.max(bottomInset, MIN_BOTTOM_PADDING) }}
    >
      <View className="w-full max-w-readable gap-2 self-center px-4 pt-3">{children}</View>
    </View>
  );
}
