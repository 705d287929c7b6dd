import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { formatRelativeDay, formatTime } from '@/core/dates';
import { formatCount } from '@/core/text';
import { useLocalDate } from '@/hooks/useLocalDate';
import { useReprintJob } from '@/hooks/useReprintJob';
import type { PrintJob } from '@/printing/printJob';
import type { Clock } from '@/services/Clock';
import { useServices } from '@/services/ServicesContext';
import { READABLE_WIDTH } from '@/theme/tokens';
import { SectionTitle } from '../common/SectionTitle';
import { summarizeOptions } from '../options/optionLabels';
import { SOURCE_LABELS } from './jobLabels';
import { JobRow } from './JobRow';

function groupJobsByDay(clock: Clock, jobs: PrintJob[]): { key: string; data: PrintJob[] }[] {
  const jobsByDay = new Map<string, PrintJob[]>();
  for (const job of jobs) {
    const day = formatRelativeDay(clock, job.createdAt);
    jobsByDay.set(day, [...(jobsByDay.get(day) ?? []), job]);
  }
  return Array.from(jobsByDay, ([key, data]) => ({ key, data }));
}

export function HistoryList({ jobs }: { jobs: PrintJob[] }): ReactElement {
  const { clock } = useServices();
  const reprintJob = useReprintJob();
  return (
    <SectionList
      sections={groupJobsByDay(clock, jobs)}
      extraData={useLocalDate()}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      renderSectionHeader={({ section }) => <SectionTitle title={section.key} />}
      renderItem={({ item: job, index, section }) => {
        // The rows of one day draw one card between them.
        const topClasses = index === 0 ? 'rounded-t-card border-t' : '';
        const bottomClasses = index === section.data.length - 1 ? 'rounded-b-card' : '';
        const facts = [
          SOURCE_LABELS[job.sourceType],
          formatCount(job.pageCount, 'page'),
          formatTime(clock, job.createdAt),
        ];
        return (
          <View
            className={`border-x border-b border-border bg-card ${topClasses} ${bottomClasses}`}
          >
            <JobRow
              job={job}
              detailLines={[facts.join(' · '), summarizeOptions(job.options)]}
              onPress={() => reprintJob(job)}
            />
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    padding: 16,
    paddingTop: 0,
  },
});
