import Constants from 'expo-constants';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Page } from '@/components/Page';
import { LinkRow, SwitchRow } from '@/components/SettingsRow';
import { PAGE_MARGIN } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHasSidebar, usePageInsets, useScrollIndicatorProps } from '@/hooks/useLayout';
import { useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import { tw } from '@/styles/tw';

import { AccountRow } from './AccountRow';
import { ClearCacheRow } from './ClearCacheRow';
import { PhotoSizeRow } from './PhotoSizeRow';
import { ProCard } from './ProCard';
import { SavesRow } from './SavesRow';
import { SettingsGroup } from './SettingsGroup';

const COLUMN_STYLE = tw`w-full max-w-form self-center px-4`;

export function SettingsPage() {
  const navigation = useAppNavigation();
  const { server, library } = useSelectedLibrary();
  const { bottom } = usePageInsets();
  const hasSidebar = useHasSidebar();
  const scrollIndicatorProps = useScrollIndicatorProps();

  return (
    <Page>
      <View style={[COLUMN_STYLE, tw`justify-center py-2.5`, hasSidebar && tw`min-h-18`]}>
        <AppText role="heading" variant="title">
          Settings
        </AppText>
      </View>
      <ScrollView
        contentContainerStyle={{ paddingBottom: bottom + PAGE_MARGIN }}
        {...scrollIndicatorProps}
      >
        <View style={[COLUMN_STYLE, tw`gap-4.5 pt-1`]}>
          <ProCard />
          <SettingsGroup title="Library">
            <LinkRow
              icon="server-outline"
              label="Server"
              value={server.name}
              onPress={() => navigation.navigate('ServerPicker')}
            />
            <LinkRow
              icon="images-outline"
              label="Library"
              value={library.title}
              onPress={() => navigation.navigate('LibraryPicker', { server })}
            />
            <PhotoSizeRow />
          </SettingsGroup>
          <SettingsGroup title="Data and storage">
            <SwitchRow
              icon="cellular-outline"
              label="Load ahead on cellular"
              setting="prefetchOnCellular"
            />
            <SavesRow />
            <ClearCacheRow />
          </SettingsGroup>
          <SettingsGroup
            title="Privacy"
            footnote="Screens opened and error codes. Never names or photos."
          >
            <SwitchRow
              icon="stats-chart-outline"
              label="Share anonymous statistics"
              setting="analyticsEnabled"
            />
          </SettingsGroup>
          <SettingsGroup title="Account">
            <AccountRow />
          </SettingsGroup>
          <AppText variant="caption" color="secondary" style={tw`text-center`}>
            Safelight {Constants.expoConfig?.version}
          </AppText>
        </View>
      </ScrollView>
    </Page>
  );
}
