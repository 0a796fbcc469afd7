import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { palette, type PaletteColor } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useLayout';
import { tw } from '@/styles/tw';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** Keeps a toast above the tab bar, the saves indicator and the Viewer's filmstrip. */
const BOTTOM_OFFSET = 132;
/** Centres a toast on the page header. */
const TOP_OFFSET = 8;

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastBody icon="checkmark-circle" color="page" message={text1} />,
  error: ({ text1 }) => <ToastBody icon="alert-circle" color="accent" message={text1} />,
};

/** A native modal covers the root host, so each one mounts its own. The newest shows the toast. */
export function ToastHost({ isInSheet = false }: { isInSheet?: boolean }) {
  const { top, bottom } = useSafeAreaInsets();
  // At the bottom it would cover a sheet's buttons, or the middle of a short window.
  const position = useIsShortWindow() || isInSheet ? 'top' : 'bottom';

  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={animationConfig}
      position={position}
      swipeable={false}
      topOffset={top + TOP_OFFSET}
      bottomOffset={bottom + BOTTOM_OFFSET}
    />
  );
}

interface ToastBodyProps {
  icon: IconName;
  color: PaletteColor;
  message?: string;
}

/** It takes no touches, because it slides in across the tab bar and the Viewer's buttons. */
function ToastBody({ icon, color, message }: ToastBodyProps) {
  if (!message) {
    return null;
  }
  return (
    <View
      pointerEvents="none"
      style={[
        tw`mx-4 max-w-form flex-row items-center gap-2 rounded-3xl bg-primary px-4 py-3`,
        { boxShadow: `0 2px 10px ${palette.scrim}` },
      ]}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant="label" color="page" isBold style={tw`shrink`}>
        {message}
      </AppText>
    </View>
  );
}
