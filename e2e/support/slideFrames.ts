import type { Page } from '@playwright/test';

export interface FrameRecord {
  frameCount: number;
  /** Frames in which no fully opaque slide held a decoded photo. */
  blankFrameCount: number;
  /** Each slide's title, with the time of the frame in which it became current. */
  changes: { title: string; timeMs: number }[];
}

/**
 * Samples every animation frame, from the first opaque slide until `lastTitle` has faded in.
 * Call it before the slideshow starts.
 */
export function recordFrames(page: Page, lastTitle: string): Promise<FrameRecord> {
  return page.evaluate(async expectedLastTitle => {
    const record: FrameRecord = { frameCount: 0, blankFrameCount: 0, changes: [] };
    const hasOpaquePhoto = () =>
      [...document.querySelectorAll('[data-testid="slide"]')].some(layer => {
        const photo = layer.querySelector<HTMLImageElement>('[data-testid="slide-photo"] img');
        return getComputedStyle(layer).opacity === '1' && Boolean(photo?.naturalWidth);
      });

    for (let endMs = Infinity; performance.now() < endMs;) {
      const timeMs = await new Promise(requestAnimationFrame);
      const title = document
        .querySelector('[data-testid="current-slide"]')
        ?.ariaLabel?.split(', ')[0];
      if (title && title !== record.changes.at(-1)?.title) {
        record.changes.push({ title, timeMs });
        endMs = title === expectedLastTitle ? timeMs + 1_000 : Infinity;
      }
      const isBlank = !hasOpaquePhoto();
      if (record.frameCount > 0 || !isBlank) {
        record.frameCount += 1;
        record.blankFrameCount += Number(isBlank);
      }
    }
    return record;
  }, lastTitle);
}
