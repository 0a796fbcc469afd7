import { useState } from 'react';

import { SavesSheet } from '@/components/Saves/SavesSheet';
import { LinkRow } from '@/components/SettingsRow';
import { useSaveJobs } from '@/hooks/useSaves';
import { summarizeJobs } from '@/services/saves/saveText';

export function SavesRow() {
  const summary = summarizeJobs(useSaveJobs());
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <LinkRow
        icon="download-outline"
        label="Saves"
        value={summary ?? undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SavesSheet onClosed={() => setIsSheetOpen(false)} />}
    </>
  );
}
