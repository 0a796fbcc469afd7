import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { palette } from '@/constants/theme';
import { usePageInsets } from '@/hooks/useLayout';
import { useSaveJobs } from '@/hooks/useSaves';
import { isJobPending } from '@/services/saves/jobs';
import { summarizeJobs } from '@/services/saves/saveText';
import { tw } from '@/styles/tw';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { SavesSheet } from './SavesSheet';

const FLOATING_MARGIN = 12;

/**
 * Opens the Saves sheet while a save is pending or failed. It is a round toolbar button, or with
 * `isFloating` a labelled pill above the bottom edge of the page.
 */
export function SavesIndicator({ isFloating = false }: { isFloating?: boolean }) {
  const jobs = useSaveJobs();
  const { bottom } = usePageInsets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = summarizeJobs(jobs);

  return (
    <>
      {summary !== null && (
        <Touchable
          aria-label={`Saves, ${summary}`}
          onPress={() => setIsSheetOpen(true)}
          style={
            isFloating
              ? [tw`absolute self-center`, { bottom: bottom + FLOATING_MARGIN }]
              : tw`p-0.5`
          }
        >
          <View
            style={tw.style(
              'flex-row items-center justify-center gap-2 rounded-full bg-raised',
              isFloating ? 'min-h-11 border border-control pl-3.5 pr-3' : 'h-10 w-10',
            )}
          >
            {jobs.some(isJobPending) ? (
              <ActivityIndicator aria-hidden color={palette.primary} />
            ) : (
              <Icon name="alert-circle" color="warning" />
            )}
            {isFloating && (
              <>
                <AppText variant="label" isBold maxFontSizeMultiplier={1.4}>
                  {summary}
                </AppText>
                <Icon name="chevron-up" size={16} color="secondary" />
              </>
            )}
          </View>
        </Touchable>
      )}
      {isSheetOpen && <SavesSheet onClosed={() => setIsSheetOpen(false)} />}
    </>
  );
}
