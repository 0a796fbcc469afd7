import { dismissAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import { signInBrowser } from '@/services/device/signInBrowser';

jest.mock('expo-web-browser');

test('close dismisses the session only on iOS, because the call throws on Android', () => {
  signInBrowser.close();

  expect(dismissAuthSession).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
