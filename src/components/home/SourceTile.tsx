import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { CARD_CLASSES } from '../common/Card';
import { IconBadge } from '../common/IconBadge';
import type { TintedTone } from '../common/tints';
import { Touchable } from '../common/Touchable';

interface SourceTileProps {
  icon: LucideIcon;
  tone: TintedTone;
  title: string;
  subtitle: string;
  /** Puts the text beside the icon, for a tile that has a row to itself. */
  isFullWidth: boolean;
  onPress: () => void;
}

export function SourceTile({
  icon,
  tone,
  title,
  subtitle,
  isFullWidth,
  onPress,
}: SourceTileProps): ReactElement {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      className={`gap-3 py-3.5 pl-3.5 ${isFullWidth ? 'flex-row items-center pr-3.5' : 'flex-1 pr-1'} ${CARD_CLASSES}`}
    >
      <IconBadge icon={icon} tone={tone} />
      <View className="shrink">
        <AppText variant="headline">{title}</AppText>
        <AppText variant="footnote" tone="muted">
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}
