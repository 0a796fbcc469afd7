import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Glow, Logo } from '@/components/Brand';
import { EscapeView } from '@/components/EscapeView';
import { IconButton } from '@/components/IconButton';
import { Page } from '@/components/Page';
import { palette } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFontScale, useHasSidebar, usePageInsets } from '@/hooks/useLayout';
import { useCanDownload } from '@/hooks/useSaves';
import { useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import { tw } from '@/styles/tw';

import { ComparisonTable } from './ComparisonTable';
import { PlanOptions } from './PlanOptions';
import { PlanStatus } from './PlanStatus';
import { ProActions } from './ProActions';
import { useBillingRequest, type BillingRequest } from './useBillingRequest';

/** In a shorter window, or with larger text, pinned actions would leave too little to scroll. */
const MIN_PINNED_WINDOW_HEIGHT = 540;
const MIN_TWO_COLUMN_WINDOW_WIDTH = 660;
const MIN_LOGO_WINDOW_HEIGHT = 720;
const GLOW_HEIGHT_RATIO = 0.36;
const COLUMN_STYLE = tw`w-full max-w-form self-center px-4`;

export function ProPage() {
  const navigation = useAppNavigation();
  const request = useBillingRequest();
  const { top, left } = usePageInsets();
  const { width, height } = useWindowDimensions();
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WINDOW_WIDTH && height < MIN_PINNED_WINDOW_HEIGHT;

  return (
    <EscapeView>
      <Page>
        <Glow height={height * GLOW_HEIGHT_RATIO} />
        {hasTwoColumns ? <TwoColumns request={request} /> : <OneColumn request={request} />}
        <IconButton
          icon="close"
          label="Close Pro"
          background="raised"
          onPress={() => navigation.goBack()}
          style={[tw`absolute ml-3.5 mt-2`, { top, left }]}
        />
      </Page>
    </EscapeView>
  );
}

function OneColumn({ request }: { request: BillingRequest }) {
  const { height } = useWindowDimensions();
  const isTabletLayout = useHasSidebar();
  const areActionsPinned = height / useFontScale() >= MIN_PINNED_WINDOW_HEIGHT && !isTabletLayout;
  const actions = (
    <View style={COLUMN_STYLE}>
      <ProActions request={request} />
    </View>
  );

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={isTabletLayout && tw`grow justify-center`}
      >
        <View style={[COLUMN_STYLE, tw`gap-3 pb-4`]}>
          <Hero />
          <DownloadsOffBanner />
          <PlanStatus />
          <ComparisonTable />
          <PlanOptions request={request} />
        </View>
        {!areActionsPinned && actions}
      </ScrollView>
      {areActionsPinned && (
        <View>
          <LinearGradient
            colors={['transparent', palette.page]}
            pointerEvents="none"
            style={tw`absolute inset-x-0 -top-4 h-4`}
          />
          {actions}
        </View>
      )}
    </>
  );
}

/** For a phone in landscape. */
function TwoColumns({ request }: { request: BillingRequest }) {
  const { bottom } = usePageInsets();

  return (
    <ScrollView alwaysBounceVertical={false}>
      <Hero />
      <View style={tw`flex-row gap-4 px-4 pt-2`}>
        <View style={[tw`flex-1`, { paddingBottom: bottom }]}>
          <ComparisonTable />
        </View>
        <View style={tw`flex-1 gap-2`}>
          <DownloadsOffBanner />
          <PlanStatus />
          <PlanOptions request={request} />
          <ProActions request={request} />
        </View>
      </View>
    </ScrollView>
  );
}

function Hero() {
  const hasLogo = useWindowDimensions().height >= MIN_LOGO_WINDOW_HEIGHT;

  return (
    <View style={tw`items-center gap-1 px-10 pb-2 pt-3.5`}>
      {hasLogo && <Logo size={60} />}
      <AppText role="heading" variant="title" style={[tw`text-center`, hasLogo && tw`mt-1`]}>
        Safelight Pro
      </AppText>
      <AppText variant="label" style={tw`text-center opacity-80`}>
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
