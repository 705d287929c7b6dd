import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';

/** Spreads its children across the width, and scrolls when large text makes them wider. */
export function ToolRow(props: ScrollViewProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName={hasLargeText ? 'grow gap-3 px-3' : 'grow px-1'}
      {...props}
    />
  );
}
