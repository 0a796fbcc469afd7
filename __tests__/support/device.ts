import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Dimensions, type AppStateStatus } from 'react-native';

export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
  const changeListener = listener as (appState: AppStateStatus) => void;
  if (type === 'change') {
    appStateListeners.add(changeListener);
  }
  return { remove: () => void appStateListeners.delete(changeListener) };
});

export async function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  await act(() => [...appStateListeners].forEach(listener => listener(appState)));
}

export async function setWindow(size: Partial<typeof PHONE_WINDOW>) {
  const window = { ...PHONE_WINDOW, ...size };
  await act(() => Dimensions.set({ window, screen: window }));
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Has no effect under the iOS preset. */
export async function pressAndroidBack() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
