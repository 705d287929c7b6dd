import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { AppText } from '../common/AppText';

/** A label beside its control. The control wraps to a line of its own when space is short. */
export function OptionRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <View className="flex-row flex-wrap items-center gap-x-1 py-px">
      <AppText className="grow-[6] basis-[84px] py-1 font-medium">{label}</AppText>
      <View className={`grow ${hasLargeText ? 'basis-full' : 'basis-[200px]'}`}>{children}</View>
    </View>
  );
}
