import { BlurView, type BlurViewProps } from 'expo-blur';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useIsShortWindow, useTabBarHeight } from '@/hooks/useLayout';
import { tw } from '@/styles/tw';

import { TAB_LIST_PROPS, TABS, type TabListProps } from './tabs';

/** Floats over the page. `usePageInsets` keeps content clear of it. */
export function TabBar({
  selectedIndex,
  onSelect,
  blurTarget,
}: TabListProps & Pick<BlurViewProps, 'blurTarget'>) {
  const { bottom, left, right } = useSafeAreaInsets();
  const height = useTabBarHeight();
  const isShort = useIsShortWindow();

  return (
    <View
      style={[
        tw`absolute inset-x-0 bottom-0`,
        { paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      <BlurView
        tint="dark"
        intensity={80}
        // Before Android 12 a blur is too slow for scrolling, so only the tint shows.
        blurMethod="dimezisBlurViewSdk31Plus"
        blurTarget={blurTarget}
        style={tw`absolute inset-0`}
      />
      <View style={tw`absolute inset-0 border-t border-control bg-page/75`} />
      <View {...TAB_LIST_PROPS} style={[tw`flex-row`, { height }]}>
        {TABS.map(({ name, icon, selectedIcon }, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'highlight' : 'secondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={name}
              onPress={() => onSelect(index)}
              style={[
                tw`flex-1 items-center justify-center`,
                isShort ? tw`flex-row gap-1.5` : tw`gap-0.5 pt-0.5`,
              ]}
            >
              <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={tw`font-medium`}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
