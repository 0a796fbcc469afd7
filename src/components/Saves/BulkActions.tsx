import { View } from 'react-native';

import { isJobFailed, isJobPending } from '@/services/saves/jobs';
import type { SaveJob } from '@/services/saves/types';
import { tw } from '@/styles/tw';

import { Button } from '../Button';
import type { JobActions } from './SaveJobRow';

const CHIP = { shape: 'chip', variant: 'secondary' } as const;

/** Each action appears once it applies to more than one job. */
export function BulkActions({ jobs, onRetry, onRemove }: JobActions & { jobs: SaveJob[] }) {
  const failedIds = jobs.filter(isJobFailed).map(job => job.id);
  const pendingIds = jobs.filter(isJobPending).map(job => job.id);

  return (
    <View style={tw`flex-row flex-wrap gap-x-2`}>
      {failedIds.length > 1 && (
        <>
          <Button {...CHIP} label="Retry all" onPress={() => onRetry(failedIds)} />
          <Button {...CHIP} label="Clear failed" onPress={() => onRemove(failedIds)} />
        </>
      )}
      {pendingIds.length > 1 && (
        <Button {...CHIP} label="Cancel all" onPress={() => onRemove(pendingIds)} />
      )}
    </View>
  );
}
