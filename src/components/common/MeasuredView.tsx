import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Size } from '@/core/geometry';

/** Fills the space that is left, and renders its children once their size is known. */
export function MeasuredView({ children }: { children: (size: Size) => ReactNode }): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="measured-view"
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers can report an empty layout.
        if (layout.width > 0 && layout.height > 0)
          setSize({ width: layout.width, height: layout.height });
      }}
    >
      <View className="absolute inset-0">{size && children(size)}</View>
    </View>
  );
}
