import mapValues from 'lodash/mapValues';
import { create } from 'twrnc';

import { MAX_FORM_WIDTH } from '@/constants/layout';
import { palette, radii } from '@/constants/theme';

export const tw = create({
  theme: {
    extend: {
      colors: palette,
      borderRadius: mapValues(radii, radius => `${radius}px`),
      maxWidth: { form: `${MAX_FORM_WIDTH}px` },
    },
  },
});
