import dayjs from 'dayjs';

import { AppText } from '@/components/AppText';
import { CardCaption, Carousel } from '@/components/Carousel';
import { Icon } from '@/components/Icon';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Schemas } from '@/services/api/types';
import { tw } from '@/styles/tw';
import { formatDate, formatQuantity } from '@/utils/format';

const TITLE = 'On this day';
const CARD_WIDTH = 132;

type Anniversary = Schemas['OnThisDayEntry'];

export function OnThisDay({ anniversaries }: { anniversaries: Anniversary[] }) {
  return (
    <Carousel title={TITLE}>
      <PlayCard dates={anniversaries.map(({ date }) => date)} />
      {anniversaries.map(anniversary => (
        <AnniversaryCard key={anniversary.date} {...anniversary} />
      ))}
    </Carousel>
  );
}

function PlayCard({ dates }: { dates: string[] }) {
  const navigation = useAppNavigation();

  return (
    <Touchable
      aria-label="Play all years of this day"
      onPress={() =>
        navigation.navigate('Slideshow', { title: TITLE, list: { kind: 'days', dates } })
      }
      style={tw`w-20 items-center justify-center gap-1 rounded-card bg-card px-2`}
    >
      <Icon name="play-circle" size={40} />
      <AppText variant="label" isBold numberOfLines={1} adjustsFontSizeToFit>
        Play all
      </AppText>
    </Touchable>
  );
}

function AnniversaryCard({ date, count, cover }: Anniversary) {
  const navigation = useAppNavigation();
  const age = `${formatQuantity(dayjs().year() - dayjs(date).year(), 'year')} ago`;
  const title = formatDate(date);

  return (
    <Touchable
      aria-label={`${age}: ${formatQuantity(count, 'item')} from ${title}`}
      onPress={() => navigation.navigate('Collection', { title, list: { kind: 'day', date } })}
      style={[tw`justify-end overflow-hidden rounded-card bg-card`, { width: CARD_WIDTH }]}
    >
      <Thumbnail path={cover.thumbPath} size={CARD_WIDTH} />
      <CardCaption style={tw`px-2.5 pb-2`}>
        <AppText variant="label" isBold numberOfLines={1} adjustsFontSizeToFit>
          {age}
        </AppText>
      </CardCaption>
    </Touchable>
  );
}
