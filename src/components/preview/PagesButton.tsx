import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { formatCount } from '@/core/text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { PillButton } from '../common/PillButton';

export function describeSelection(includedCount: number, pageCount: number): string {
  const pages = formatCount(pageCount, 'page');
  if (includedCount < pageCount) return `${includedCount} of ${pages}`;
  return pageCount === 1 ? pages : `All ${pages}`;
}

interface PagesButtonProps {
  draftId: string;
  includedCount: number;
  pageCount: number;
  isOnCard: boolean;
}

export function PagesButton({
  draftId,
  includedCount,
  pageCount,
  isOnCard,
}: PagesButtonProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <PillButton
      icon={LayoutGrid}
      label={describeSelection(includedCount, pageCount)}
      isOnCard={isOnCard}
      onPress={() => navigation.navigate('Pages', { draftId })}
    />
  );
}
