import partition from 'lodash/partition';
import without from 'lodash/without';
import { createStore } from 'zustand/vanilla';

import type { MediaSource } from '@/services/api/mediaSources';
import type { DecodedImage } from '@/services/device/imageDecoder';
import type { ClipEvent } from '@modules/external-display';

import { createClipContent, type ClipContent } from './clipContent';
import type { Slide, SlideSurface } from './types';

/** The time that native views get to apply a state change, such as a fade or an unmount. */
const RENDER_MARGIN_MS = 250;

/** Rapid steps start cross-fades faster than they finish. */
const MAX_VISIBLE_COUNT = 3;

export interface SlideLayer {
  slide: Slide;
  image?: DecodedImage;
  clip?: ClipContent;
}

interface SurfaceState {
  /** Bottom to top. Preloaded slides are included, so their views exist before their turn. */
  layers: SlideLayer[];
  /** Bottom to top: the slides that are being covered, then the current one. */
  visibleIds: string[];
  fadeMs: number;
}

/** A surface that `SlideStage` draws with React Native views. */
export class ViewSurface implements SlideSurface {
  readonly store = createStore<SurfaceState>(() => ({ layers: [], visibleIds: [], fadeMs: 0 }));
  private readonly retainedIds = new Set<string>();
  private readonly clipListeners = new Set<(event: ClipEvent) => void>();
  private isPaused = false;
  private isMuted = false;

  constructor(private readonly decodeImage: (source: MediaSource) => Promise<DecodedImage>) {}

  async preloadSlide(slide: Slide): Promise<void> {
    this.retainedIds.add(slide.id);
    if (slide.kind === 'clip') {
      const clip = createClipContent(slide, event => this.emitClipEvent(event));
      this.addLayer({ slide, clip });
      await clip.ready;
    } else {
      const image = await this.decodeImage({ uri: slide.uri, headers: slide.headers });
      this.addLayer({ slide, image });
    }
  }

  showSlide({ id }: Slide, fadeMs: number): void {
    const { layers, visibleIds } = this.store.getState();
    const coveredIds = without(visibleIds, id);
    this.getCurrentClip()?.player.pause();
    this.store.setState({ fadeMs, layers: moveLayerAbove(layers, id, coveredIds.at(-1)) });
    this.setVisibleIds([...coveredIds, id].slice(-MAX_VISIBLE_COUNT));
    setTimeout(() => this.hideSlidesBelow(id), fadeMs + RENDER_MARGIN_MS);

    const player = this.getCurrentClip()?.player;
    if (player && player.currentTime > 0) {
      player.currentTime = 0;
    }
    this.updatePlayback();
  }

  releaseSlide(slideId: string): void {
    this.retainedIds.delete(slideId);
    this.removeUnusedLayers();
  }

  releaseAllSlides(): void {
    this.getCurrentClip()?.player.pause();
    this.retainedIds.clear();
    this.setVisibleIds([]);
  }

  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    this.updatePlayback();
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    this.updatePlayback();
  }

  subscribeToClip(listener: (event: ClipEvent) => void): () => void {
    this.clipListeners.add(listener);
    return () => void this.clipListeners.delete(listener);
  }

  private getCurrentClip(): ClipContent | undefined {
    const { layers, visibleIds } = this.store.getState();
    return layers.find(layer => layer.slide.id === visibleIds.at(-1))?.clip;
  }

  private emitClipEvent(event: ClipEvent): void {
    if (event.slideId === this.store.getState().visibleIds.at(-1)) {
      this.clipListeners.forEach(listener => listener(event));
    }
  }

  private updatePlayback(): void {
    const player = this.getCurrentClip()?.player;
    if (!player || player.status === 'error') {
      return;
    }
    player.muted = this.isMuted;
    if (this.isPaused) {
      player.pause();
    } else {
      player.play();
    }
  }

  private addLayer(layer: SlideLayer): void {
    this.store.setState(({ layers }) => ({ layers: [...layers, layer] }));
    // Decoding cannot be cancelled, so the slide may have been released already.
    this.removeUnusedLayers();
  }

  private hideSlidesBelow(slideId: string): void {
    const { visibleIds } = this.store.getState();
    if (visibleIds.indexOf(slideId) > 0) {
      this.setVisibleIds(visibleIds.slice(visibleIds.indexOf(slideId)));
    }
  }

  private setVisibleIds(visibleIds: string[]): void {
    this.store.setState({ visibleIds });
    this.removeUnusedLayers();
  }

  private removeUnusedLayers(): void {
    const { layers, visibleIds } = this.store.getState();
    const [usedLayers, unusedLayers] = partition(
      layers,
      ({ slide }) => this.retainedIds.has(slide.id) || visibleIds.includes(slide.id),
    );
    if (unusedLayers.length > 0) {
      this.store.setState({ layers: usedLayers });
      // A native view throws when it receives an image or a player that was released.
      setTimeout(() => unusedLayers.forEach(releaseLayer), RENDER_MARGIN_MS);
    }
  }
}

/**
 * Moves a layer to just above `lowerId`, so playing forward reorders no view. React Native reorders
 * views by detaching them, which on Android discards the frame of the clip that is being covered.
 */
function moveLayerAbove(layers: SlideLayer[], slideId: string, lowerId?: string): SlideLayer[] {
  const [movedLayers, otherLayers] = partition(layers, ({ slide }) => slide.id === slideId);
  const index = otherLayers.findIndex(({ slide }) => slide.id === lowerId) + 1;
  return [...otherLayers.slice(0, index), ...movedLayers, ...otherLayers.slice(index)];
}

function releaseLayer({ image, clip }: SlideLayer): void {
  image?.release();
  clip?.release();
}
