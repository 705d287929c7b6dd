import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';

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
  const isSideBySide = !!controls && width > height;
  // A phone in landscape gives the stage its full height.
  const isHeaderAtSide = isSideBySide && isShort;
  return (
    <View className="flex-1">
      {!isHeaderAtSide && header}
      <View className={`flex-1 ${isSideBySide ? 'flex-row' : 'flex-col'}`}>
        <View className={`min-h-44 flex-1 ${controls ? 'bg-preview' : 'bg-background'}`}>
          {stage}
        </View>
        <View className={isSideBySide ? 'w-[360px] max-w-[58%]' : 'shrink'}>
          {isHeaderAtSide && header}
          <View className="shrink grow justify-center">{controls}</View>
        </View>
      </View>
    </View>
  );
}
