import History from 'lucide-react-native/icons/history';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { CompactTextView } from '@/components/common/CompactTextView';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StateView } from '@/components/common/StateView';
import { HistoryList } from '@/components/history/HistoryList';
import { STATUS_LABELS } from '@/components/history/jobLabels';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStores } from '@/hooks/useStores';

const STATUS_FILTERS = ['all', 'completed', 'cancelled', 'failed'] as const;

export function HistoryScreen(): ReactElement {
  const navigation = useAppNavigation();
  const jobs = useStore(useStores().history, state => state.jobs);
  const [statusFilter, setStatusFilter] = useState<(typeof STATUS_FILTERS)[number]>('all');
  const matchingJobs = jobs.filter(job => statusFilter === 'all' || job.status === statusFilter);

  if (jobs.length === 0) {
    return (
      <Screen>
        <ScreenHeader title="History" />
        <StateView
          icon={History}
          title="No prints yet"
          message="Everything you print is listed here, one tap from printing again."
        >
          <Button
            label="Print something"
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
          />
        </StateView>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="History" />
      <CompactTextView
        role="radiogroup"
        aria-label="Status"
        className="w-full max-w-readable self-center"
      >
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4"
        >
          {STATUS_FILTERS.map(filter => (
            <Chip
              key={filter}
              label={filter === 'all' ? 'All' : STATUS_LABELS[filter]}
              isSelected={filter === statusFilter}
              onPress={() => setStatusFilter(filter)}
            />
          ))}
        </ScrollView>
      </CompactTextView>
      {matchingJobs.length > 0 ? (
        <HistoryList jobs={matchingJobs} />
      ) : (
        <StateView
          icon={ListFilter}
          title={`No ${statusFilter} prints`}
          message="Your other prints are under All."
        >
          <Button label="Show all" variant="secondary" onPress={() => setStatusFilter('all')} />
        </StateView>
      )}
    </Screen>
  );
}
