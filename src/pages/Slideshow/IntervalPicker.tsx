import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useSetting } from '@/hooks/useSetting';
import type { Settings } from '@/store/settings';
import { tw } from '@/styles/tw';

const INTERVALS_SEC: Settings['slideshowIntervalSec'][] = [2, 4, 6, 10];

export function IntervalPicker() {
  const [selectedSec, setSelectedSec] = useSetting('slideshowIntervalSec');

  return (
    <View role="radiogroup" aria-label="Time per photo" style={tw`flex-1 flex-row gap-1.5`}>
      {INTERVALS_SEC.map(intervalSec => (
        <Touchable
          key={intervalSec}
          role="radio"
          aria-label={`${intervalSec} seconds`}
          aria-checked={intervalSec === selectedSec}
          onPress={() => setSelectedSec(intervalSec)}
          style={tw`min-h-11 flex-1 justify-center`}
        >
          <View
            style={[
              tw`min-h-9 items-center justify-center rounded-full px-1`,
              intervalSec === selectedSec ? tw`bg-accent` : tw`bg-control`,
            ]}
          >
            <AppText variant="label" isBold numberOfLines={1} adjustsFontSizeToFit>
              {intervalSec} s
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
