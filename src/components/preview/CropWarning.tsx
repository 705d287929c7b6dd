import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSideInsetStyles } from '@/hooks/useSideInsetStyles';
import type { SheetLayout } from '@/printing/sheetLayout';
import { AppText } from '../common/AppText';
import { CompactTextView } from '../common/CompactTextView';
import { Icon } from '../common/Icon';

const MESSAGE = 'Faded edges will be cut off';

/** A strip above the options, shown while a page is larger than its part of the sheet. */
export function CropWarning({ layout }: { layout: SheetLayout | undefined }): ReactElement | null {
  const hasCroppedPage = layout?.sides.some(side =>
    side.placements.some(({ isCropped }) => isCropped),
  );
  const insetStyles = useSideInsetStyles();
  useAnnouncement(hasCroppedPage ? MESSAGE : undefined);
  if (!hasCroppedPage) return null;
  return (
    <CompactTextView
      className="flex-row items-center justify-center gap-1.5 bg-yellow-tint py-1"
      style={insetStyles.right}
    >
      <Icon icon={Scissors} tone="yellow" size={14} />
      <AppText variant="footnote" tone="yellow" className="shrink font-medium">
        {MESSAGE}
      </AppText>
    </CompactTextView>
  );
}
