import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { FREE_SAVE_LIMIT } from '@/services/saves/jobs';
import { tw } from '@/styles/tw';

/** The columns have fixed widths, which fit text up to this scale. */
const MAX_CELL_FONT_SCALE = 1.2;
const FREE_COLUMN_STYLE = tw`w-10 items-center`;
const PRO_COLUMN_STYLE = tw`w-21 items-center`;

type Availability = boolean | string;

const FEATURES: { name: string; detail?: string; free: Availability; pro: Availability }[] = [
  { name: 'Browse, search, favorites', free: true, pro: true },
  { name: 'Slideshows and mirroring', free: true, pro: true },
  { name: 'Saves to your gallery', free: String(FREE_SAVE_LIMIT), pro: 'Unlimited' },
  { name: 'Big-screen slideshows', detail: 'Just photos on the TV', free: false, pro: true },
];

export function ComparisonTable() {
  return (
    <View style={tw`rounded-group bg-card pl-3.5 pr-1.5`}>
      <View aria-hidden style={tw`flex-row justify-end py-2`}>
        <View style={FREE_COLUMN_STYLE}>
          <AppText variant="caption" color="secondary" isBold maxFontSizeMultiplier={1.5}>
            Free
          </AppText>
        </View>
        <View style={PRO_COLUMN_STYLE}>
          <AppText variant="caption" color="highlight" isBold maxFontSizeMultiplier={1.5}>
            Pro
          </AppText>
        </View>
      </View>
      {FEATURES.map(({ name, detail, free, pro }) => (
        <View
          key={name}
          accessible
          accessibilityHint={detail}
          aria-label={`${name}. Free: ${describeAvailability(free)}. Pro: ${describeAvailability(pro)}.`}
        >
          <View style={tw`mr-2 h-px bg-control`} />
          <View style={tw`min-h-11 flex-row items-center py-1.5`}>
            <View style={tw`flex-1`}>
              <AppText variant="label">{name}</AppText>
              {detail !== undefined && (
                <AppText variant="caption" color="secondary" style={tw`pb-1`}>
                  {detail}
                </AppText>
              )}
            </View>
            <Cell availability={free} />
            <Cell availability={pro} isPro />
          </View>
        </View>
      ))}
    </View>
  );
}

function Cell({ availability, isPro = false }: { availability: Availability; isPro?: boolean }) {
  return (
    <View style={isPro ? PRO_COLUMN_STYLE : FREE_COLUMN_STYLE}>
      {typeof availability === 'string' ? (
        <AppText variant="label" isBold={isPro} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {availability}
        </AppText>
      ) : (
        <Icon
          name={availability ? 'checkmark-circle' : 'remove'}
          size={20}
          color={isPro ? 'highlight' : 'secondary'}
        />
      )}
    </View>
  );
}

function describeAvailability(availability: Availability): string {
  if (typeof availability === 'string') {
    return availability;
  }
  return availability ? 'included' : 'not included';
}
