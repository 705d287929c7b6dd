import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatRelativeDay } from '@/core/dates';
import { formatCount } from '@/core/text';
import type { ScanDoc } from '@/scanning/scanDoc';
import type { Clock } from '@/services/Clock';
import { useServices } from '@/services/ServicesContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { MenuButton } from '../common/MenuButton';
import { Touchable } from '../common/Touchable';
import { ScanThumbnail } from './ScanThumbnail';

/** Returns text such as "2 pages · Today". */
export function describeScan(clock: Clock, scan: ScanDoc): string {
  return `${formatCount(scan.pages.length, 'page')} · ${formatRelativeDay(clock, scan.createdAt)}`;
}

interface ScanCardProps {
  scan: ScanDoc;
  width: number;
  onOpen: () => void;
  onOpenMenu: () => void;
}

export function ScanCard({ scan, width, onOpen, onOpenMenu }: ScanCardProps): ReactElement {
  const description = describeScan(useServices().clock, scan);
  return (
    <Card className="grow">
      <Touchable
        aria-label={`${scan.title}, ${description}`}
        onPress={onOpen}
        onLongPress={onOpenMenu}
        className="grow"
      >
        <ScanThumbnail page={scan.pages[0]} bounds={{ width, height: width }} />
        <View className="grow justify-between px-3 py-2.5">
          <AppText numberOfLines={2} className="font-semibold">
            {scan.title}
          </AppText>
          <AppText variant="footnote" tone="muted" className="pr-4">
            {description}
          </AppText>
        </View>
      </Touchable>
      <View className="absolute -bottom-0.5 -right-0.5">
        <MenuButton label={`More for ${scan.title}`} onPress={onOpenMenu} />
      </View>
    </Card>
  );
}
