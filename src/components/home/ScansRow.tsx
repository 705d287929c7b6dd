import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Files from 'lucide-react-native/icons/files';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStores } from '@/hooks/useStores';
import { AppText } from '../common/AppText';
import { CARD_CLASSES } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';
import { Touchable } from '../common/Touchable';

export function ScansRow(): ReactElement {
  const navigation = useAppNavigation();
  const scanCount = useStore(useStores().scans, state => state.scans.length);
  return (
    <Touchable
      aria-label={scanCount > 0 ? `Your scans, ${scanCount}` : 'Your scans'}
      onPress={() => navigation.navigate('Scans')}
      className={`min-h-[54px] flex-row items-center gap-3 px-3.5 py-2 ${CARD_CLASSES}`}
    >
      <IconBadge icon={Files} tone="accent" size="small" />
      <AppText className="flex-1 font-semibold">Your scans</AppText>
      {scanCount > 0 && <AppText tone="muted">{scanCount}</AppText>}
      <Icon icon={ChevronRight} tone="muted" size={18} />
    </Touchable>
  );
}
