import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Logo } from '@/components/Brand';
import { Icon } from '@/components/Icon';
import { LibraryOptions } from '@/components/LibraryOptions';
import { Touchable } from '@/components/Touchable';
import { SIDEBAR_WIDTH } from '@/constants/layout';
import { useSelectedLibrary, useSelectLibrary } from '@/hooks/useSelectedLibrary';
import { tw } from '@/styles/tw';

import { TAB_LIST_PROPS, TABS, type TabListProps } from './tabs';

export function Sidebar({ selectedIndex, onSelect }: TabListProps) {
  const { top, bottom, left } = useSafeAreaInsets();
  const { server } = useSelectedLibrary();
  const selectLibrary = useSelectLibrary();

  return (
    <View
      style={[
        tw`border-r-2 border-page bg-sheet`,
        { width: SIDEBAR_WIDTH, paddingTop: top, paddingLeft: left },
      ]}
    >
      <ScrollView contentContainerStyle={[tw`px-3.5`, { paddingBottom: bottom }]}>
        <View style={tw`mb-2 min-h-18 flex-row items-center gap-2.5 px-2.5`}>
          <Logo size={30} />
          <AppText variant="heading">Safelight</AppText>
        </View>
        <View {...TAB_LIST_PROPS}>
          {TABS.map(({ name, icon, selectedIcon }, index) => {
            const isSelected = index === selectedIndex;
            return (
              <Touchable
                key={name}
                role="tab"
                aria-label={name}
                aria-selected={isSelected}
                onPress={() => onSelect(index)}
                style={tw.style(
                  'min-h-12 flex-row items-center gap-3 rounded-group px-3',
                  isSelected && 'bg-tint',
                )}
              >
                <Icon
                  name={isSelected ? selectedIcon : icon}
                  color={isSelected ? 'highlight' : 'secondary'}
                />
                <AppText isBold color={isSelected ? 'highlight' : 'primary'}>
                  {name}
                </AppText>
              </Touchable>
            );
          })}
        </View>
        <View style={tw`mt-6 gap-1 px-3`}>
          <AppText role="heading" variant="caption" color="secondary" isBold>
            Libraries on {server.name}
          </AppText>
          <LibraryOptions onSelect={library => selectLibrary({ server, library })} />
        </View>
      </ScrollView>
    </View>
  );
}
