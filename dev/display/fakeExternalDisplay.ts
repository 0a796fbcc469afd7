import { createStore } from 'zustand/vanilla';

import type { DecodeImage } from '@/services/device/imageDecoder';
import { ViewSurface } from '@/services/slideshow/surface/viewSurface';
import type { DisplaySize, ExternalDisplay, ExternalSlide } from '@modules/external-display';

const UHD_SIZE: DisplaySize = { width: 3840, height: 2160 };

interface ConnectionState {
  size: DisplaySize | null;
  /** False while an attached display mirrors the phone. */
  isPresenting: boolean;
}

/** A TV that can be attached and detached. `DisplayWindow` draws what it shows. */
export class FakeExternalDisplay extends ViewSurface implements ExternalDisplay {
  readonly connection = createStore<ConnectionState>(() => ({ size: null, isPresenting: false }));
  readonly getDisplay = () => this.connection.getState().size;
  readonly subscribe = this.connection.subscribe;

  constructor(decodeImage: DecodeImage) {
    super(source => decodeImage(source, UHD_SIZE.width));
  }

  attach(size = UHD_SIZE): void {
    this.connection.setState({ size });
  }

  detach(): void {
    this.stopPresentation();
    this.connection.setState({ size: null });
  }

  async startPresentation(): Promise<void> {
    if (!this.getDisplay()) {
      throw new Error('startPresentation requires a connected display');
    }
    this.connection.setState({ isPresenting: true });
  }

  stopPresentation(): void {
    this.connection.setState({ isPresenting: false });
    this.releaseAllSlides();
  }

  override async preloadSlide(slide: ExternalSlide): Promise<void> {
    if (!this.connection.getState().isPresenting) {
      throw new Error('preloadSlide requires an active presentation');
    }
    // The native module draws no backdrop.
    await super.preloadSlide({ ...slide, backdropUri: undefined });
  }
}
