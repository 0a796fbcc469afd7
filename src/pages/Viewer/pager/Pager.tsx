import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getItemLabel } from '@/services/lists/itemLabel';
import { getDismissProgress } from '@/services/viewer/drag';
import { getWindowIndexes } from '@/services/viewer/listWindow';
import { getOpacityAboveSheet, getTransformAboveSheet } from '@/services/viewer/sheetLayout';
import { tw } from '@/styles/tw';

import { PageFrame } from './PageFrame';
import type { PagerModel } from './usePager';
import type { PagerGestures } from './usePagerGestures';

const PAGING_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const PHOTO_ACTIONS = [...PAGING_ACTIONS, { name: 'zoom', label: 'Zoom in or out' }];

interface PagerProps {
  pager: PagerModel;
  gestures: PagerGestures;
  /** The top edge of the Info sheet, or Infinity while it is closed. */
  sheetTop: SharedValue<number>;
  renderPage: (index: number) => ReactNode;
}

/** Mounts the current page and its two neighbours. To a screen reader it is one slider. */
export function Pager({ pager, gestures, sheetTop, renderPage }: PagerProps) {
  const { index, item, range, positionText } = pager;
  const { gesture, motion, geometry, toggleZoomAt } = gestures;
  const { dismissY } = motion;
  const topInset = useSafeAreaInsets().top;

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - getDismissProgress(dismissY.get()),
  }));
  const aboveSheetStyle = useAnimatedStyle(() => {
    const { y, scale } = getTransformAboveSheet(sheetTop.get(), topInset, geometry);
    const opacity = getOpacityAboveSheet(sheetTop.get(), topInset);
    return { opacity, transform: [{ translateY: y }, { scale }] };
  });

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'zoom') {
      toggleZoomAt?.({ x: geometry.viewport.width / 2, y: geometry.viewport.height / 2 });
    } else {
      pager.jumpTo(actionName === 'increment' ? index + 1 : index - 1);
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Photos and clips"
        aria-valuetext={[item && getItemLabel(item), positionText].filter(Boolean).join(', ')}
        accessibilityActions={toggleZoomAt ? PHOTO_ACTIONS : PAGING_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={tw`flex-1`}
      >
        <Animated.View style={[tw`absolute inset-0 bg-page`, backdropStyle]} />
        <Animated.View pointerEvents="none" style={[tw`flex-1 overflow-hidden`, aboveSheetStyle]}>
          {getWindowIndexes(index, 1, range).map(pageIndex => (
            <PageFrame key={pageIndex} index={pageIndex} motion={motion}>
              <View
                testID={pageIndex === index ? 'current-page' : 'adjacent-page'}
                style={tw`flex-1`}
              >
                {renderPage(pageIndex)}
              </View>
            </PageFrame>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
