import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { tw } from '@/styles/tw';

interface SettingsGroupProps {
  title: string;
  footnote?: string;
  /** The rows. */
  children: ReactNode;
}

export function SettingsGroup({ title, footnote, children }: SettingsGroupProps) {
  return (
    <View style={tw`gap-1.5`}>
      <AppText role="heading" variant="caption" color="secondary" isBold style={tw`px-1`}>
        {title}
      </AppText>
      <View style={tw`rounded-group bg-card`}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider bold style={tw`mx-3.5`} />}
            {row}
          </>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText variant="caption" color="secondary" style={tw`px-1`}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}
