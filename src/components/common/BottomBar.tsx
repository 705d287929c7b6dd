import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useSideInsetStyles } from '@/hooks/useSideInsetStyles';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { CompactTextView } from './CompactTextView';

const MIN_BOTTOM_PADDING = 12;

interface BottomBarProps {
  children: ReactNode;
  /** Gives the bar a surface as wide as the window, for content that scrolls up to it. */
  isRaised?: boolean;
}

/** Holds a screen's main action above the home indicator, or directly above the keyboard. */
export function BottomBar({ children, isRaised = false }: BottomBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { left, right } = useSideInsetStyles();
  const { isCompact } = useWindowLayout();
  const paddingBottom = Math.max(useIsKeyboardVisible() ? 0 : insets.bottom, MIN_BOTTOM_PADDING);
  return (
    <View
      className={isRaised ? 'border-t border-border bg-card' : ''}
      style={isRaised ? { ...left, ...right, paddingBottom } : { paddingBottom }}
    >
      <CompactTextView
        className={`w-full max-w-readable gap-2 self-center px-4 ${isCompact ? 'pt-2' : 'pt-3'}`}
      >
        {children}
      </CompactTextView>
    </View>
  );
}
