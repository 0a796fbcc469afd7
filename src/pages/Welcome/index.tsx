import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Glow, Logo } from '@/components/Brand';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { useIsShortWindow, usePageInsets } from '@/hooks/useLayout';
import { tw } from '@/styles/tw';

import { Highlights } from './Highlights';
import { useSignIn } from './useSignIn';

const MIN_LARGE_TAGLINE_WINDOW_HEIGHT = 640;

export function WelcomePage() {
  const { height } = useWindowDimensions();
  const { bottom } = usePageInsets();
  const isShort = useIsShortWindow();

  return (
    <Page>
      <Glow height={height * 0.55} />
      <View style={[tw`flex-1 justify-center`, { paddingBottom: bottom }]}>
        <ScrollView
          alwaysBounceVertical={false}
          style={tw`max-h-180`}
          contentContainerStyle={[
            tw`grow justify-evenly gap-5 px-6 py-3`,
            isShort && tw`flex-row flex-wrap content-center items-center`,
          ]}
        >
          <Hero />
          <Highlights />
        </ScrollView>
        <SignInActions />
      </View>
    </Page>
  );
}

function Hero() {
  const { height } = useWindowDimensions();

  return (
    <View style={tw`items-center gap-2`}>
      <Logo size={Math.min(84, height / 10)} />
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.4} style={tw`mt-1`}>
        Safelight
      </AppText>
      <AppText
        style={[
          tw`text-center opacity-90`,
          height >= MIN_LARGE_TAGLINE_WINDOW_HEIGHT && tw`text-lg`,
        ]}
      >
        The photos on your Plex server,{'\n'}on your phone and your TV.
      </AppText>
    </View>
  );
}

function SignInActions() {
  const { signIn, isSigningIn, errorMessage } = useSignIn();

  return (
    <View style={tw`w-full max-w-md gap-3 self-center px-6 pb-3 pt-2`}>
      {errorMessage !== null && <Banner icon="alert-circle-outline" message={errorMessage} />}
      <Button
        label={isSigningIn ? 'Waiting for Plex…' : 'Sign in'}
        shape="block"
        isBusy={isSigningIn}
        onPress={signIn}
      />
      <AppText variant="caption" color="secondary" style={tw`text-center`}>
        You sign in on Plex’s own page.{'\n'}Safelight never sees your password.
      </AppText>
    </View>
  );
}
