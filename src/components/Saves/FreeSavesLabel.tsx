import { useCanDownload, useFreeSavesLeft } from '@/hooks/useSaves';
import { describeFreeSaves } from '@/services/saves/saveText';
import { tw } from '@/styles/tw';

import { AppText } from '../AppText';

export function FreeSavesLabel() {
  const freeSavesLeft = useFreeSavesLeft();
  const canDownload = useCanDownload();

  if (freeSavesLeft === null) {
    return null;
  }
  return (
    <AppText variant="caption" style={tw`text-center opacity-80`}>
      {canDownload ? describeFreeSaves(freeSavesLeft) : 'The owner doesn’t allow saving'}
    </AppText>
  );
}
