import uniqueId from 'lodash/uniqueId';

import { getFullImageSource, getThumbnailSource, type MediaAccess } from '../api/mediaSources';
import type { MediaItem } from '../api/types';
import type { ClipRequest, ClipSession } from '../playback/clipSession';
import { getScreenPixelSize } from '../viewer/imageSizes';
import type { Slide, SlideOutput, SlideSurface } from './surface/types';

const BACKDROP_PIXEL_SIZE = 240;

export interface MediaBackend {
  access: MediaAccess;
  openClip: (
    request: Pick<ClipRequest, 'ratingKey' | 'forceHls' | 'signal'>,
  ) => Promise<ClipSession>;
}

/** Resolves once `item` can appear on `output`. Aborting `signal` frees everything it holds. */
export async function preloadItem(
  item: MediaItem,
  { surface, getPixelSize }: SlideOutput,
  { access, openClip }: MediaBackend,
  signal: AbortSignal,
): Promise<Slide> {
  const backdropUri = item.thumbPath
    ? getThumbnailSource(access, item.thumbPath, BACKDROP_PIXEL_SIZE).uri
    : undefined;

  async function preloadClip(forceHls: boolean): Promise<Slide> {
    const { source, isTranscoded, close } = await openClip({
      ratingKey: item.ratingKey,
      forceHls,
      signal,
    });
    runOnAbort(signal, close);
    const { uri, headers } = source;
    try {
      const content = { kind: 'clip', uri, headers, isHls: isTranscoded, backdropUri } as const;
      return await preloadSlide(surface, content, signal);
    } catch (error) {
      if (forceHls || isTranscoded || signal.aborted) {
        throw error;
      }
      return preloadClip(true);
    }
  }

  if (item.kind === 'clip') {
    return preloadClip(false);
  }
  const { width } = getScreenPixelSize(item, getPixelSize(), 1);
  const source = getFullImageSource(access, item, width);
  if (!source) {
    throw new Error(`item ${item.ratingKey} has neither partPath nor thumbPath`);
  }
  return preloadSlide(surface, { kind: 'photo', ...source, isHls: false, backdropUri }, signal);
}

async function preloadSlide(
  surface: SlideSurface,
  content: Omit<Slide, 'id'>,
  signal: AbortSignal,
): Promise<Slide> {
  signal.throwIfAborted();
  const slide = { ...content, id: uniqueId('slide-') };
  const releaseSlide = () => surface.releaseSlide(slide.id);
  runOnAbort(signal, releaseSlide);
  try {
    await surface.preloadSlide(slide);
  } catch (error) {
    releaseSlide();
    throw error;
  }
  return slide;
}

function runOnAbort(signal: AbortSignal, cleanUp: () => void): void {
  if (signal.aborted) {
    cleanUp();
  } else {
    signal.addEventListener('abort', cleanUp);
  }
}
