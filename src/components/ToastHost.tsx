import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { palette, type PaletteColor } from '@/constants/theme';
import { tw } from '@/styles/tw';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** Keeps a toast below the page header, whose buttons stay reachable. */
const TOP_OFFSET = 64;

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastBody icon="checkmark-circle" color="success" message={text1} />,
  error: ({ text1 }) => <ToastBody icon="alert-circle" color="warning" message={text1} />,
};

/** A native modal covers the root host, so each one mounts its own. The newest shows the toast. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return (
    <Toast config={TOAST_CONFIG} animationConfig={animationConfig} topOffset={top + TOP_OFFSET} />
  );
}

interface ToastBodyProps {
  icon: IconName;
  color: PaletteColor;
  message?: string;
}

function ToastBody({ icon, color, message }: ToastBodyProps) {
  if (!message) {
    return null;
  }
  return (
    <View
      style={[
        tw`mx-4 max-w-form flex-row items-center gap-2 rounded-3xl border border-track bg-raised px-4 py-3`,
        { boxShadow: `0 4px 20px ${palette.page}` },
      ]}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant="label" style={tw`shrink`}>
        {message}
      </AppText>
    </View>
  );
}
