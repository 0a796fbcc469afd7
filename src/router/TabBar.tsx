import { BlurView } from 'expo-blur';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { tw } from '@/styles/tw';

import { TABS, type TabListProps } from './tabs';

/** Floats over the page. `usePageInsets` keeps content clear of it. */
export function TabBar({ selectedIndex, onSelect }: TabListProps) {
  const { bottom, left, right } = useSafeAreaInsets();

  return (
    <View
      style={[
        tw`absolute inset-x-0 bottom-0`,
        { paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      <BlurView tint="dark" intensity={80} style={tw`absolute inset-0`} />
      <View
        style={tw.style(
          'absolute inset-0 border-t border-control',
          Platform.OS === 'android' ? 'bg-page/85' : 'bg-page/75',
        )}
      />
      <View role="tablist" style={[tw`flex-row`, { height: TAB_BAR_HEIGHT }]}>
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
              style={tw`flex-1 items-center justify-center gap-0.5 pt-1`}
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
