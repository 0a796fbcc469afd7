import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import {
  Keyboard,
  Modal,
  Platform,
  useWindowDimensions,
  View,
  type TextInstance,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FORM_WIDTH, PAGE_MARGIN } from '@/constants/layout';
import { durationsMs, palette } from '@/constants/theme';
import { useAppContainer } from '@/hooks/useAppContainer';
import { tw } from '@/styles/tw';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ToastHost } from './ToastHost';

const ANIMATION_CONFIG = { duration: durationsMs.sheet };
/** A rotation can cancel the closing animation, and `onClose` then never fires. */
const CLOSE_TIMEOUT_MS = 2 * durationsMs.sheet;
/** A shadow, because a border would add to the height that the sheet measures. */
const OUTLINE_STYLE = { boxShadow: `0 0 0 1px ${palette.raised}` };

/** Slides the sheet out, then runs `afterClose`. */
type CloseSheet = (afterClose?: () => void) => void;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Receives the distance from the top of the window to the sheet, in points. */
  topPosition?: SharedValue<number>;
  isBackdropDimmed?: boolean;
  /** Called once the sheet has slid out. The parent then unmounts it. */
  onClosed: () => void;
  children: ReactNode | ((closeSheet: CloseSheet) => ReactNode);
}

/**
 * A bottom sheet that opens on mount. The native modal around it covers modal screens, receives
 * Android's back button and confines screen-reader focus.
 */
export function Sheet({
  title,
  subtitle,
  topPosition,
  isBackdropDimmed = true,
  onClosed,
  children,
}: SheetProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const titleRef = useRef<TextInstance>(null);
  const { isScreenReaderEnabled, moveScreenReaderFocus } = useAppContainer().services;
  const [isModalVisible, setIsModalVisible] = useState(true);
  const [closeRequest, setCloseRequest] = useState<{ afterClose?: () => void }>();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const closeSheet: CloseSheet = afterClose => setCloseRequest({ afterClose });

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (!closeRequest) {
      return undefined;
    }
    sheetRef.current?.close();
    const timer = setTimeout(() => setIsModalVisible(false), CLOSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [closeRequest]);

  // The sheet is still off screen when its modal appears, so a screen reader finds nothing in it.
  function focusTitle(snapIndex: number) {
    if (snapIndex === 0 && titleRef.current && isScreenReaderEnabled.getState()) {
      moveScreenReaderFocus(titleRef.current);
    }
  }

  // Until the modal is gone, iOS presents no other one, and a toast would go to its `ToastHost`.
  function handleDismiss() {
    onClosed();
    closeRequest?.afterClose?.();
  }

  // Android has no `onDismiss`; it removes the modal in the commit that hides it.
  const onAndroidDismiss = useEffectEvent(handleDismiss);
  useEffect(() => {
    if (!isModalVisible && Platform.OS === 'android') {
      onAndroidDismiss();
    }
  }, [isModalVisible]);

  return (
    <Modal
      visible={isModalVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={() => closeSheet()}
      onDismiss={handleDismiss}
    >
      <GestureHandlerRootView
        collapsable={false}
        style={tw`flex-1`}
        onAccessibilityEscape={() => closeSheet()}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          animationConfigs={ANIMATION_CONFIG}
          maxDynamicContentSize={height - insets.top - PAGE_MARGIN}
          animatedPosition={topPosition}
          backdropComponent={isBackdropDimmed ? Backdrop : ClearBackdrop}
          backgroundComponent={null}
          handleComponent={Handle}
          style={[
            tw`rounded-t-sheet bg-sheet`,
            OUTLINE_STYLE,
            { marginHorizontal: Math.max(0, (width - MAX_FORM_WIDTH) / 2) },
          ]}
          onChange={focusTitle}
          onClose={() => setIsModalVisible(false)}
        >
          <BottomSheetScrollView stickyHeaderIndices={[0]}>
            <View style={tw`bg-sheet pb-3 pl-5 pr-4`}>
              <View style={tw`flex-row items-center gap-3`}>
                <View style={tw`flex-1`}>
                  <AppText ref={titleRef} role="heading" variant="heading" numberOfLines={3}>
                    {title}
                  </AppText>
                  {subtitle !== undefined && (
                    <AppText variant="label" color="secondary">
                      {subtitle}
                    </AppText>
                  )}
                </View>
                <IconButton
                  icon="close"
                  label="Close"
                  onPress={() => closeSheet()}
                  style={tw`self-start`}
                />
              </View>
            </View>
            <View style={[tw`px-5`, { paddingBottom: insets.bottom + PAGE_MARGIN }]}>
              {typeof children === 'function' ? children(closeSheet) : children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        <ToastHost isInSheet />
      </GestureHandlerRootView>
    </Modal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

/** Transparent, not hidden: iOS sends no touches to a view with an opacity of 0. */
function ClearBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop {...props} style={[props.style, tw`bg-transparent`]} />;
}

function Handle() {
  return <View style={tw`mb-3 mt-2 h-1 w-9 self-center rounded-full bg-track`} />;
}
