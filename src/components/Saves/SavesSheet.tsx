import orderBy from 'lodash/orderBy';
import { useState } from 'react';
import { View } from 'react-native';

import { useAppContainer } from '@/hooks/useAppContainer';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFreeSavesLeft, useSaveJobs } from '@/hooks/useSaves';
import { describeFreeSaves } from '@/services/saves/saveText';
import type { SaveJob } from '@/services/saves/types';
import { tw } from '@/styles/tw';
import { formatCount } from '@/utils/format';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { BulkActions } from './BulkActions';
import { SaveJobRow, type JobActions } from './SaveJobRow';

const PAGE_ROW_COUNT = 20;
const STATE_ORDER: SaveJob['state'][] = ['downloading', 'failed', 'queued', 'saved'];

export function SavesSheet({ onClosed }: { onClosed: () => void }) {
  const { saveQueue } = useAppContainer();
  const navigation = useAppNavigation();
  const freeSavesLeft = useFreeSavesLeft();

  return (
    <Sheet
      title="Saves"
      subtitle={freeSavesLeft === null ? 'Unlimited with Pro' : describeFreeSaves(freeSavesLeft)}
      onClosed={onClosed}
    >
      {closeSheet => (
        <JobList
          onRemove={jobIds => saveQueue.removeJobs(jobIds)}
          onRetry={(jobIds, format) => {
            const rejectedItems = saveQueue.retryJobs(jobIds, format);
            if (rejectedItems.length > 0) {
              closeSheet(() => navigation.navigate('Pro'));
            }
          }}
        />
      )}
    </Sheet>
  );
}

function JobList(actions: JobActions) {
  const jobs = useSaveJobs();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);

  if (jobs.length === 0) {
    return <NoJobs />;
  }
  return (
    <>
      <BulkActions jobs={jobs} {...actions} />
      {orderBy(jobs, job => STATE_ORDER.indexOf(job.state))
        .slice(0, rowCount)
        .map((job, index) => (
          <View key={job.id} style={index > 0 && tw`border-t border-control`}>
            <SaveJobRow job={job} {...actions} />
          </View>
        ))}
      {jobs.length > rowCount && (
        <Button
          label={`Show more (${formatCount(jobs.length - rowCount)})`}
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}

function NoJobs() {
  return (
    <View accessible style={tw`items-center gap-1.5 px-4 pb-6 pt-3`}>
      <View style={tw`mb-2 h-16 w-16 items-center justify-center rounded-full bg-control`}>
        <Icon name="download-outline" size={28} color="secondary" />
      </View>
      <AppText isBold>No saves in progress</AppText>
      <AppText variant="label" color="secondary" style={tw`max-w-72 text-center`}>
        Open a photo and tap Save, or touch and hold a photo to choose several.
      </AppText>
    </View>
  );
}
