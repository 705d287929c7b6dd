import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatRelativeDay, formatTime, isToday } from '@/core/dates';
import { formatCount } from '@/core/text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalDate } from '@/hooks/useLocalDate';
import { useReprintJob } from '@/hooks/useReprintJob';
import { useStores } from '@/hooks/useStores';
import type { PrintJob } from '@/printing/printJob';
import { useServices } from '@/services/ServicesContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { StateMessage } from '../common/StateMessage';
import { TextButton } from '../common/TextButton';
import { JobRow } from '../history/JobRow';

const RECENT_JOB_COUNT = 5;

export function RecentJobs(): ReactElement {
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const reprintJob = useReprintJob();
  // A time becomes "Yesterday" at midnight.
  useLocalDate();
  const jobs = useStore(useStores().history, state => state.jobs).slice(0, RECENT_JOB_COUNT);

  function describeJob({ sheetCount, createdAt }: PrintJob): string {
    const formatWhen = isToday(clock, createdAt) ? formatTime : formatRelativeDay;
    return `${formatCount(sheetCount, 'sheet')} · ${formatWhen(clock, createdAt)}`;
  }

  return (
    <View>
      <View className="min-h-12 flex-row items-center justify-between">
        <AppText role="heading" variant="headline">
          Recent
        </AppText>
        {jobs.length > 0 && (
          <View className="-mr-2">
            <TextButton
              label="See all"
              onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
            />
          </View>
        )}
      </View>
      <Card>
        {jobs.length === 0 && (
          <View className="px-6 py-7">
            <StateMessage
              icon={Printer}
              title="Nothing printed yet"
              message="Your last five prints will be here, one tap from printing again."
            />
          </View>
        )}
        {jobs.map((job, index) => (
          <View key={job.id}>
            {index > 0 && <Divider />}
            <JobRow job={job} detailLines={[describeJob(job)]} onPress={() => reprintJob(job)} />
          </View>
        ))}
      </Card>
    </View>
  );
}
