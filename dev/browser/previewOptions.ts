import type { Services } from '@/services/types';

import type { FakeBilling } from '../billing/fakeBilling';
import type { FakeExternalDisplay } from '../display/fakeExternalDisplay';
import type { FakeGallery } from '../gallery/fakeGallery';

/** What a browser test sets on `window` before the bundle runs. */
export interface PreviewOptions {
  apiUrl?: string;
  /** Defaults to whether the shorter side of the window is at least 600 px. */
  isTablet?: boolean;
  isMetered?: boolean;
  isScreenReaderEnabled?: boolean;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    /** The fakes that a browser test drives, and the database that a benchmark fills. */
    preview: {
      billing: FakeBilling;
      gallery: FakeGallery;
      display: FakeExternalDisplay;
      openDatabase: Services['openDatabase'];
    };
  }
}
