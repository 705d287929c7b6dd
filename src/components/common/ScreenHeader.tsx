import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { CompactTextView } from './CompactTextView';

interface ScreenHeaderProps {
  title?: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function ScreenHeader({ title, left, right }: ScreenHeaderProps): ReactElement {
  return (
    <CompactTextView className="min-h-12 flex-row items-center px-1.5">
      <View className="min-w-16 shrink-0 flex-row items-center">{left}</View>
      <View className="flex-1">
        {title ? (
          <AppText role="heading" variant="headline" numberOfLines={1} className="text-center">
            {title}
          </AppText>
        ) : null}
      </View>
      <View className="min-w-16 shrink-0 flex-row items-center justify-end">{right}</View>
    </CompactTextView>
  );
}
