import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Glow, Logo } from '@/components/Brand';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { usePageInsets } from '@/hooks/useLayout';
import { tw } from '@/styles/tw';

import { Highlights } from './Highlights';
import { useSignIn } from './useSignIn';

export function WelcomePage() {
  const { signIn, isSigningIn, errorMessage } = useSignIn();
  const { height } = useWindowDimensions();
  const { bottom } = usePageInsets();

  return (
    <Page>
      <Glow height={height * 0.55} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={tw`grow justify-evenly gap-5 px-6 py-4`}
      >
        <View style={tw`items-center gap-2`}>
          <Logo size={Math.min(84, height / 10)} />
          <AppText role="heading" variant="display" maxFontSizeMultiplier={1.4} style={tw`mt-2`}>
            Safelight
          </AppText>
          <AppText style={tw`text-center text-lg opacity-90`}>
            The photos on your Plex server,{'\n'}on your phone and your TV.
          </AppText>
        </View>
        <Highlights />
      </ScrollView>
      <View
        style={[tw`w-full max-w-md gap-3 self-center px-6 pt-2`, { paddingBottom: bottom + 12 }]}
      >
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
    </Page>
  );
}
