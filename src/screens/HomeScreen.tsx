import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { CompactTextView } from '@/components/common/CompactTextView';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { AllowanceBadge } from '@/components/home/AllowanceBadge';
import { RecentJobs } from '@/components/home/RecentJobs';
import { ScansRow } from '@/components/home/ScansRow';
import { SourceTiles } from '@/components/home/SourceTiles';
import { formatCount } from '@/core/text';
import { useStores } from '@/hooks/useStores';

export function HomeScreen(): ReactElement {
  const unreadableCount = useStores().records.countUnreadableRecords();
  return (
    <Screen>
      <ScrollView contentContainerClassName="w-full max-w-4xl gap-3 self-center p-4 pt-3">
        <CompactTextView className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText role="heading" variant="display">
            Platen
          </AppText>
          <AllowanceBadge />
        </CompactTextView>
        {unreadableCount > 0 && (
          <Notice
            tone="yellow"
            message={`${formatCount(unreadableCount, 'saved item')} could not be opened. Nothing was deleted, and updating Platen may help.`}
          />
        )}
        <SourceTiles />
        <ScansRow />
        <RecentJobs />
      </ScrollView>
    </Screen>
  );
}
