import { useRef } from 'react';
import { ActivityIndicator, TextInput, View, type TextInputInstance } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { MAX_FONT_SCALE } from '@/constants/layout';
import { palette, typeScale } from '@/constants/theme';
import { MAX_QUERY_LENGTH } from '@/services/search/searchText';
import { tw } from '@/styles/tw';

interface SearchFieldProps {
  text: string;
  /** True while the results on screen belong to an earlier query. */
  isBusy: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function SearchField({ text, isBusy, onChangeText, onSubmit }: SearchFieldProps) {
  const inputRef = useRef<TextInputInstance>(null);

  function clearText() {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={tw`mb-2 mt-1 justify-center px-4`}>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label="Search titles, tags and collections"
        placeholder="Titles, tags and collections"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        maxLength={MAX_QUERY_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance="dark"
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.secondary}
        selectionColor={palette.highlight}
        style={[
          tw`min-h-11.5 rounded-full bg-card px-11 py-2 text-primary`,
          { fontSize: typeScale.body.fontSize },
        ]}
      />
      <View pointerEvents="none" style={tw`absolute left-7.5`}>
        {isBusy ? (
          <ActivityIndicator aria-label="Searching" color={palette.secondary} />
        ) : (
          <Icon name="search" size={20} color="secondary" />
        )}
      </View>
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear text"
          color="secondary"
          background={null}
          onPress={clearText}
          style={tw`absolute right-4.5`}
        />
      )}
    </View>
  );
}
