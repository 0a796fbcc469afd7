import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

export interface SignInBrowser {
  /** Resolves when the browser closes, whether or not the user signed in. */
  open: (url: string) => Promise<void>;
  close: () => void;
}

const REDIRECT_URL = 'safelight://';

export const signInBrowser: SignInBrowser = {
  async open(url) {
    // An ephemeral session keeps no Plex cookie, so "Use another account" shows the sign-in form.
    await WebBrowser.openAuthSessionAsync(url, REDIRECT_URL, { preferEphemeralSession: true });
  },
  close() {
    // Android cannot close a custom tab from code; the redirect to REDIRECT_URL closes it.
    if (Platform.OS === 'ios') {
      WebBrowser.dismissAuthSession();
    }
  },
};
