import { View } from 'react-native';

import { tw } from '@/styles/tw';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

export interface Prompt {
  title: string;
  message: string;
  /** The first is the main action. Each closes the sheet, then runs its `onPress`. */
  actions: { label: string; onPress?: () => void }[];
}

/** A question or a notice with its answers. */
export function PromptSheet({
  title,
  message,
  actions,
  onClosed,
}: Prompt & { onClosed: () => void }) {
  return (
    <Sheet title={title} onClosed={onClosed}>
      {closeSheet => (
        <View style={tw`gap-2`}>
          <AppText color="secondary" style={tw`mb-3`}>
            {message}
          </AppText>
          {actions.map(({ label, onPress }, index) => (
            <Button
              key={label}
              label={label}
              shape="block"
              variant={index === 0 && onPress ? 'primary' : 'secondary'}
              onPress={() => closeSheet(onPress)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
