import { View } from 'react-native';

import { useAppContainer } from '@/hooks/useAppContainer';
import { useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import { canSaveAsJpeg, isJobFailed } from '@/services/saves/jobs';
import type { SaveJob } from '@/services/saves/types';
import { tw } from '@/styles/tw';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Thumbnail } from '../Thumbnail';
import { SaveJobStatus } from './SaveJobStatus';

const THUMBNAIL_SIZE = 48;

export interface JobActions {
  onRetry: (jobIds: number[], format?: SaveJob['format']) => void;
  onRemove: (jobIds: number[]) => void;
}

export function SaveJobRow({ job, onRetry, onRemove }: JobActions & { job: SaveJob }) {
  const { title, thumbPath } = job.item;
  // A thumbnail loads from the selected server, where another server's path is another photo.
  const isOnSelectedServer = useSelectedLibrary().server.id === job.serverId;

  return (
    <View style={tw`flex-row gap-3 py-3`}>
      <View style={tw`h-12 w-12 overflow-hidden rounded-card bg-raised`}>
        <Thumbnail path={isOnSelectedServer ? thumbPath : null} size={THUMBNAIL_SIZE} />
      </View>
      <View style={tw`flex-1 flex-row flex-wrap items-start gap-x-2`}>
        <View accessible style={tw`min-h-12 w-40 grow justify-center gap-0.5`}>
          <AppText isBold numberOfLines={1}>
            {title}
          </AppText>
          <SaveJobStatus job={job} />
        </View>
        {isJobFailed(job) && <RecoveryActions job={job} onRetry={onRetry} />}
      </View>
      <View style={tw`-ml-2 -mr-1 h-12 w-11 items-center justify-center`}>
        {job.state === 'saved' ? (
          <Icon name="checkmark-circle" size={24} color="success" />
        ) : (
          <IconButton
            icon="close-circle-outline"
            label={`${isJobFailed(job) ? 'Dismiss' : 'Cancel'} ${title}`}
            color="secondary"
            background={null}
            onPress={() => onRemove([job.id])}
          />
        )}
      </View>
    </View>
  );
}

/** Beside the title where there is room, and otherwise below it. */
function RecoveryActions({ job, onRetry }: Pick<JobActions, 'onRetry'> & { job: SaveJob }) {
  const { gallery } = useAppContainer().services;

  function renderAction(label: string, onPress: () => void) {
    return (
      <Button
        label={label}
        aria-label={`${label}, ${job.item.title}`}
        shape="chip"
        variant="secondary"
        onPress={onPress}
      />
    );
  }

  return (
    <View style={tw`mt-0.5 max-w-full flex-row flex-wrap gap-x-2`}>
      {canSaveAsJpeg(job) && renderAction('Save as JPEG', () => onRetry([job.id], 'jpeg'))}
      {job.error === 'permission_denied' &&
        renderAction('Open settings', gallery.openPermissionSettings)}
      {renderAction('Retry', () => onRetry([job.id]))}
    </View>
  );
}
