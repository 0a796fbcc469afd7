import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { SlideStage } from '@/components/SlideStage';
import { tw } from '@/styles/tw';

import type { FakeExternalDisplay } from './fakeExternalDisplay';

/** Floats over the app while the fake TV is attached. Touches pass through it. */
export function DisplayWindow({ display }: { display: FakeExternalDisplay }) {
  const { size, isPresenting } = useStore(display.connection);

  if (!size) {
    return null;
  }
  return (
    <View
      testID="fake-tv"
      style={[
        tw`pointer-events-none absolute right-2 top-1/2 w-2/5 max-w-96 items-center justify-center`,
        tw`rounded-badge border-2 border-secondary bg-page`,
        { aspectRatio: size.width / size.height },
      ]}
    >
      {isPresenting ? (
        <SlideStage surface={display} />
      ) : (
        <AppText variant="caption" color="secondary">
          Mirroring the phone
        </AppText>
      )}
    </View>
  );
}
