import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSideInsetStyles } from '@/hooks/useSideInsetStyles';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { CompactTextView } from '../common/CompactTextView';

interface StageLayoutProps {
  header: ReactNode;
  /** The camera or the page, which takes all the space that is left. */
  stage: ReactNode;
  controls: ReactNode;
}

/** Puts the controls below the stage, or beside it in landscape. */
export function StageLayout({ header, stage, controls }: StageLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { isShort } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const insetStyles = useSideInsetStyles();
  const isSideBySide = !!controls && width > height;
  // A phone in landscape gives the stage its full height.
  const isHeaderAtSide = isSideBySide && isShort;
  const sidePanelClasses = isShort ? 'w-[360px] max-w-[58%]' : 'w-[420px] max-w-[50%] px-4';
  return (
    <View className="flex-1">
      {!isHeaderAtSide && header}
      <View className={`flex-1 ${isSideBySide ? 'flex-row' : 'flex-col'}`}>
        <View
          className={`min-h-44 flex-1 ${controls ? 'bg-preview' : 'bg-background'}`}
          style={isSideBySide ? { ...insetStyles.left, paddingBottom: insets.bottom } : undefined}
        >
          <View className="flex-1">{stage}</View>
        </View>
        <View className={isSideBySide ? sidePanelClasses : 'shrink'}>
          {isHeaderAtSide && header}
          <CompactTextView className="shrink grow justify-center">{controls}</CompactTextView>
        </View>
      </View>
    </View>
  );
}
