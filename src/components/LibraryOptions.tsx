import { View } from 'react-native';

import { useLibraries } from '@/hooks/useLibraries';
import { useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import type { LibrarySummary } from '@/services/api/types';
import { tw } from '@/styles/tw';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The selected server's libraries. Until they load, it lists the selected library alone. */
export function LibraryOptions({ onSelect }: { onSelect: (library: LibrarySummary) => void }) {
  const { server, library: selectedLibrary } = useSelectedLibrary();
  const libraries = useLibraries(server.id).data ?? [selectedLibrary];

  return (
    <View role="radiogroup" aria-label="Libraries">
      {libraries.map(library => {
        const isSelected = library.key === selectedLibrary.key;
        return (
          <Touchable
            key={library.key}
            role="radio"
            aria-label={library.title}
            aria-checked={isSelected}
            onPress={() => onSelect(library)}
            style={tw`min-h-12 flex-row items-center gap-3 py-1`}
          >
            <Icon name="images-outline" color={isSelected ? 'primary' : 'secondary'} />
            <AppText numberOfLines={2} style={tw`flex-1`}>
              {library.title}
            </AppText>
            {isSelected && <Icon name="checkmark" size={20} color="highlight" />}
          </Touchable>
        );
      })}
    </View>
  );
}
