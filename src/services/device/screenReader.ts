import { AccessibilityInfo, type HostInstance } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { ObservableValue } from './observableValue';

export function observeScreenReader(): ObservableValue<boolean> {
  const isEnabled = createStore(() => false);
  void AccessibilityInfo.isScreenReaderEnabled().then(isEnabled.setState);
  AccessibilityInfo.addEventListener('screenReaderChanged', isEnabled.setState);
  return isEnabled;
}

export function moveScreenReaderFocus(element: HostInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
}
