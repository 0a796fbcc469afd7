import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { tw } from '@/styles/tw';

/** A drawer at the left edge that holds the controls of the stand-ins. */
export function DevPanel({ children }: { children: ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={tw`absolute left-0 top-1/3 max-h-3/5 flex-row items-start`}>
      {isOpen && (
        <ScrollView
          style={tw`w-72 rounded-br-group bg-raised`}
          contentContainerStyle={tw`gap-4 p-4`}
        >
          {children}
        </ScrollView>
      )}
      <Touchable
        aria-label="Developer tools"
        aria-expanded={isOpen}
        hitSlop={12}
        onPress={() => setIsOpen(!isOpen)}
        style={tw`h-11 w-4 justify-center rounded-r-card bg-raised opacity-80`}
      >
        <Icon name={isOpen ? 'chevron-back' : 'chevron-forward'} size={14} color="secondary" />
      </Touchable>
    </View>
  );
}
