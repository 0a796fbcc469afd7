import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { typeScale } from '@/constants/theme';
import { useFontScale } from '@/hooks/useLayout';
import { tw } from '@/styles/tw';

import { AppText } from './AppText';

const VERTICAL_PADDING = 22;

interface SectionTitleProps {
  title: string;
  /** Secondary text after the title, such as a count. */
  detail?: string;
  /** An action at the trailing edge. */
  children?: ReactNode;
}

export function getSectionTitleHeight(fontScale: number): number {
  return Math.ceil(typeScale.section.lineHeight * fontScale) + VERTICAL_PADDING;
}

export const SectionTitle = memo(function SectionTitle({
  title,
  detail,
  children,
}: SectionTitleProps) {
  const height = getSectionTitleHeight(useFontScale());

  return (
    <View style={[tw`flex-row items-center gap-2 px-4 pt-1`, { height }]}>
      <View style={tw`flex-1 flex-row items-baseline gap-2`}>
        <AppText
          role="heading"
          variant="section"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={tw`shrink`}
        >
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
});
