import type { ImageProps } from 'expo-image';
import type { JSXElementConstructor } from 'react';
import type { HostInstance } from 'react-native';

import type { ExternalDisplay } from '@modules/external-display';

import type { FetchFunction } from './api/client';
import type { MediaSource } from './api/mediaSources';
import type { Billing } from './billing/types';
import type { Database } from './database/types';
import type { Downloader } from './device/downloader';
import type { Gallery } from './device/gallery';
import type { DecodeImage } from './device/imageDecoder';
import type { NetworkState } from './device/network';
import type { ObservableValue } from './device/observableValue';
import type { SecureStorage } from './device/secureStorage';
import type { SignInBrowser } from './device/signInBrowser';

export interface ThumbnailImageProps extends ImageProps {
  source: MediaSource;
  onLoad: () => void;
  onError: () => void;
}

/** What an entry point hands to `createApp`. */
export interface Services {
  apiUrl: string;
  fetch: FetchFunction;
  secureStorage: SecureStorage;
  openDatabase: (fileName: string) => Promise<Database>;
  network: ObservableValue<NetworkState>;
  isScreenReaderEnabled: ObservableValue<boolean>;
  moveScreenReaderFocus: (element: HostInstance) => void;
  isTablet: boolean;
  createRandomId: () => string;
  signInBrowser: SignInBrowser;
  decodeImage: DecodeImage;
  /** Must cancel its request when it unmounts. */
  ThumbnailImage: JSXElementConstructor<ThumbnailImageProps>;
  externalDisplay: ExternalDisplay;
  downloader: Downloader;
  gallery: Gallery;
  billing: Billing;
}
