import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAppContainer } from '@/hooks/useAppContainer';
import { useIsPro } from '@/hooks/useEntitlement';
import { describeProgress, FAILURE_MESSAGES } from '@/services/saves/saveText';
import type { SaveFailure, SaveJob } from '@/services/saves/types';
import { tw } from '@/styles/tw';

import { AppText } from '../AppText';

export function SaveJobStatus({ job }: { job: SaveJob }) {
  if (job.error !== null) {
    return <FailureMessage failure={job.error} />;
  }
  if (job.state === 'downloading') {
    return <DownloadProgress />;
  }
  return (
    <AppText variant="caption" color="secondary">
      {job.state === 'saved' ? 'Saved to your gallery' : 'Waiting'}
    </AppText>
  );
}

function FailureMessage({ failure }: { failure: SaveFailure }) {
  const isPro = useIsPro();

  return (
    <View style={tw`flex-row flex-wrap gap-x-1`}>
      <AppText variant="caption" color="highlight" style={tw`max-w-full`}>
        {FAILURE_MESSAGES[failure]}
      </AppText>
      {!isPro && failure !== 'limit_reached' && (
        <AppText variant="caption" color="secondary">
          No free save used.
        </AppText>
      )}
    </View>
  );
}

function DownloadProgress() {
  const progress = useStore(useAppContainer().saveQueue.progress);
  const percent = progress?.totalBytes
    ? Math.min(100, Math.round((100 * progress.receivedBytes) / progress.totalBytes))
    : 0;

  return (
    <>
      <View
        role="progressbar"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={tw`my-0.5 h-1 overflow-hidden rounded-full bg-control`}
      >
        <View style={[tw`h-full rounded-full bg-accent`, { width: `${percent}%` }]} />
      </View>
      <AppText variant="caption" color="secondary" style={tw`tabular-nums`}>
        {progress ? describeProgress(progress) : 'Starting…'}
      </AppText>
    </>
  );
}
