import { tw } from '@/styles/tw';

import { Touchable, type TouchableProps } from './Touchable';

/**
 * One line of text below a `TabHeader` title. Its 44 pt target extends mostly upward, because the
 * page's content takes the touches below the header's 8 pt of padding.
 */
export function SubtitleButton({ style, ...touchableProps }: TouchableProps) {
  return (
    <Touchable
      style={[tw`-mb-2 -mt-4 flex-row items-center gap-1 pb-2 pt-4`, style]}
      {...touchableProps}
    />
  );
}
