import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { tw } from '@/styles/tw';

interface OutcomePickerProps<Outcome> {
  title: string;
  outcomes: readonly Outcome[];
  store: StoreApi<Outcome>;
}

/** Selects how a fake answers its next requests. */
export function OutcomePicker<Outcome extends string>({
  title,
  outcomes,
  store,
}: OutcomePickerProps<Outcome>) {
  const selectedOutcome = useStore(store);

  return (
    <View role="radiogroup" aria-label={title}>
      <AppText role="heading" isBold>
        {title}
      </AppText>
      <View style={tw`flex-row flex-wrap gap-x-2`}>
        {outcomes.map(outcome => (
          <Button
            key={outcome}
            role="radio"
            aria-checked={outcome === selectedOutcome}
            label={upperFirst(lowerCase(outcome))}
            shape="chip"
            variant={outcome === selectedOutcome ? 'primary' : 'secondary'}
            onPress={() => store.setState(outcome)}
          />
        ))}
      </View>
    </View>
  );
}
