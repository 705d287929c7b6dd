import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatRelativeDay, formatTime, isToday } from '@/core/dates';
import { useStores } from '@/hooks/useStores';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { NoteSummary } from '@/notes/note';
import type { Clock } from '@/services/Clock';
import { useServices } from '@/services/ServicesContext';
import { AppText } from '../common/AppText';
import { CARD_CLASSES } from '../common/Card';
import { MenuButton } from '../common/MenuButton';
import { Touchable } from '../common/Touchable';

interface NoteCardProps {
  summary: NoteSummary;
  onOpen: () => void;
  onShowActions: () => void;
}

function formatEditTime(clock: Clock, timestamp: string): string {
  const day = formatRelativeDay(clock, timestamp);
  return isToday(clock, timestamp) ? `${day}, ${formatTime(clock, timestamp)}` : day;
}

export function NoteCard({ summary, onOpen, onShowActions }: NoteCardProps): ReactElement {
  const { clock } = useServices();
  const { hasLargeText } = useWindowLayout();
  const hasSaveFailed = useStore(
    useStores().notes,
    state => state.unsavedNotes.get(summary.id)?.error !== undefined,
  );
  const status = hasSaveFailed ? 'Not saved' : formatEditTime(clock, summary.updatedAt);

  return (
    <View className="grow">
      <Touchable
        aria-label={`${summary.title}, ${status}`}
        accessibilityHint={summary.excerpt}
        onPress={onOpen}
        onLongPress={onShowActions}
        className={`grow gap-1 px-3.5 py-3 ${CARD_CLASSES}`}
      >
        <View className={hasLargeText ? 'flex-col' : 'flex-row items-center justify-between gap-3'}>
          <AppText variant="headline" numberOfLines={hasLargeText ? 2 : 1} className="shrink">
            {summary.title}
          </AppText>
          <AppText variant="footnote" tone={hasSaveFailed ? 'error' : 'muted'} className="shrink-0">
            {status}
          </AppText>
        </View>
        <AppText tone="muted" numberOfLines={2} className="pr-8">
          {summary.excerpt || 'No additional text'}
        </AppText>
      </Touchable>
      <View className="absolute bottom-0 right-1">
        <MenuButton label={`Actions for ${summary.title}`} onPress={onShowActions} />
      </View>
    </View>
  );
}
