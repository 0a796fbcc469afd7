import { useState } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSelectedLibrary, useSelectLibrary } from '@/hooks/useSelectedLibrary';
import { tw } from '@/styles/tw';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { LibraryOptions } from './LibraryOptions';
import { Sheet } from './Sheet';
import { SubtitleButton } from './SubtitleButton';

/** The selected library's name, which opens a sheet with the server's other libraries. */
export function LibrarySwitcher() {
  const navigation = useAppNavigation();
  const { server, library } = useSelectedLibrary();
  const selectLibrary = useSelectLibrary();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SubtitleButton
        aria-label={`${library.title}, switch library`}
        onPress={() => setIsSheetOpen(true)}
        style={tw`max-w-40`}
      >
        <AppText variant="label" color="secondary" numberOfLines={1} style={tw`shrink`}>
          {library.title}
        </AppText>
        <Icon name="chevron-down" size={14} color="secondary" />
      </SubtitleButton>
      {isSheetOpen && (
        <Sheet
          title="Libraries"
          subtitle={`On ${server.name}`}
          onClosed={() => setIsSheetOpen(false)}
        >
          {closeSheet => (
            <>
              <LibraryOptions
                onSelect={nextLibrary =>
                  closeSheet(() => selectLibrary({ server, library: nextLibrary }))
                }
              />
              <Button
                label="Change server"
                variant="secondary"
                shape="block"
                onPress={() => closeSheet(() => navigation.navigate('ServerPicker'))}
                style={tw`mt-3`}
              />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
