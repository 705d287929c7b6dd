import { createContext, use, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { MAX_FONT_SCALES } from '@/theme/tokens';

const MaxFontScaleContext = createContext(MAX_FONT_SCALES.content);

/**
 * A view whose text scales less than content does. Bars and large headings use it, so that they leave
 * room for the content at a large font scale.
 */
export function CompactTextView(viewProps: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>
      <View testID="compact-text" {...viewProps} />
    </MaxFontScaleContext>
  );
}

export function useMaxFontScale(): number {
  return use(MaxFontScaleContext);
}
