import type { DisplaySize, ExternalDisplay, ExternalSlide } from '@modules/external-display';

export interface Slide extends ExternalSlide {
  /** A small copy of the picture, blurred behind it. It takes the slide's `headers`. */
  backdropUri?: string;
}

/** Where slides appear. The phone's screen follows the same contract as an external display. */
export interface SlideSurface extends Pick<
  ExternalDisplay,
  'showSlide' | 'releaseSlide' | 'setPaused' | 'setMuted' | 'subscribeToClip'
> {
  preloadSlide: (slide: Slide) => Promise<void>;
}

export interface SlideOutput {
  surface: SlideSurface;
  /** Read for each slide, because a phone rotates and a TV can change its mode. */
  getPixelSize: () => DisplaySize;
}
