import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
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
  onPress: () => void;
}

export function SourceTile({
  icon,
  tone,
  title,
  subtitle,
  onPress,
}: SourceTileProps): ReactElement {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      className={`grow basis-[120px] p-3.5 ${CARD_CLASSES}`}
    >
      <IconBadge icon={icon} tone={tone} />
      <AppText variant="headline" className="mt-3">
        {title}
      </AppText>
      <AppText variant="footnote" tone="muted">
        {subtitle}
      </AppText>
    </Touchable>
  );
}
