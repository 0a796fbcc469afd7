import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { pressButton, renderTab } from '@tests/support/browsing';
import { renderApp } from '@tests/support/renderApp';

const openSheet = () => pressButton('Family Photos, switch library');
const getModals = () => screen.container.queryAll(({ type }) => type === 'Modal');

test('opening a sheet moves screen-reader focus to its title', async () => {
  const { services } = await renderApp();
  await act(() => services.isScreenReaderEnabled.setState(true));

  await openSheet();

  const [[title, eventType]] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls;
  expect([title.props.children, eventType]).toEqual(['Libraries', 'focus']);
});

test('opening a sheet dismisses the keyboard, which would cover it', async () => {
  await renderTab('Search');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openSheet();

  expect(dismissKeyboard).toHaveBeenCalled();
});

test.each([
  ['Android’s back button', 'onRequestClose'],
  ['the escape gesture', 'onAccessibilityEscape'],
])('%s closes a sheet', async (_input, handlerName) => {
  await renderApp();
  await openSheet();
  const [target] = screen.container.queryAll(({ props }) => props[handlerName] !== undefined);

  await fireEvent(target, handlerName);

  expect(getModals()).toEqual([]);
});

test('a sheet’s action runs after its native modal is gone', async () => {
  const { services } = await renderTab('Settings');
  await pressButton('Sign out, ada');
  let modalCount;
  jest.spyOn(services.secureStorage, 'setItem').mockImplementation(async () => {
    modalCount = getModals().length;
  });

  await pressButton('Sign out');

  expect(modalCount).toBe(0);
});
