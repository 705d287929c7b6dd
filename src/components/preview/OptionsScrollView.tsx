import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** More than a wrapped label adds, so only a new group of rows passes it. */
const EXPANSION_MIN_HEIGHT = 80;

/** Scrolls to its end when More options expands, which would otherwise happen out of view. */
export function OptionsScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const contentSize = useRef({ width: 0, height: 0 });
  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4 pt-1"
      onContentSizeChange={(width, height) => {
        const previous = contentSize.current;
        if (width === previous.width && height - previous.height >= EXPANSION_MIN_HEIGHT) {
          scrollView.current?.scrollToEnd();
        }
        contentSize.current = { width, height };
      }}
    >
      {children}
    </ScrollView>
  );
}
