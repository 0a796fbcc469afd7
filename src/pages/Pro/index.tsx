import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Glow, Logo } from '@/components/Brand';
import { IconButton } from '@/components/IconButton';
import { Page } from '@/components/Page';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFontScale, usePageInsets } from '@/hooks/useLayout';
import { useCanDownload } from '@/hooks/useSaves';
import { useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import { tw } from '@/styles/tw';

import { ComparisonTable } from './ComparisonTable';
import { PlanOptions } from './PlanOptions';
import { PlanStatus } from './PlanStatus';
import { ProActions } from './ProActions';
import { useBillingRequest } from './useBillingRequest';

/** In a shorter window, or with larger text, pinned actions would leave too little to scroll. */
const MIN_PINNED_WINDOW_HEIGHT = 540;
const GLOW_HEIGHT = 280;

export function ProPage() {
  const navigation = useAppNavigation();
  const request = useBillingRequest();
  const { top, left } = usePageInsets();
  const { height } = useWindowDimensions();
  const areActionsPinned = height / useFontScale() >= MIN_PINNED_WINDOW_HEIGHT;

  return (
    <Page>
      <Glow height={GLOW_HEIGHT} />
      <ScrollView alwaysBounceVertical={false}>
        <View style={tw`w-full max-w-form gap-3 self-center px-4 pb-3`}>
          <Hero logoSize={Math.min(60, height / 14)} />
          <DownloadsOffBanner />
          <PlanStatus />
          <ComparisonTable />
          <PlanOptions request={request} />
        </View>
        {!areActionsPinned && <ProActions request={request} />}
      </ScrollView>
      {areActionsPinned && <ProActions request={request} />}
      <IconButton
        icon="close"
        label="Close Pro"
        background="raised"
        onPress={() => navigation.goBack()}
        style={[tw`absolute ml-3.5 mt-2`, { top, left }]}
      />
    </Page>
  );
}

function Hero({ logoSize }: { logoSize: number }) {
  return (
    <View style={tw`items-center gap-1 pb-2 pt-6`}>
      <Logo size={logoSize} />
      <AppText role="heading" variant="title" style={tw`text-center`}>
        Safelight Pro
      </AppText>
      <AppText variant="label" color="secondary" style={tw`text-center`}>
        Browsing stays free, with no ads.
      </AppText>
    </View>
  );
}

function DownloadsOffBanner() {
  const { library } = useSelectedLibrary();

  return useCanDownload() ? null : (
    <Banner
      icon="lock-closed-outline"
      message={`The owner of ${library.title} doesn’t allow downloads, so you can’t save from it, even with Pro.`}
    />
  );
}
