import { expect, type Page, type Request } from '@playwright/test';

const IDLE_FRAME_COUNT = 5;

/** Detects when a page has finished loading images and animating. Create it before navigating. */
export class IdleMonitor {
  private readonly pendingImageRequests = new Set<Request>();

  constructor(private readonly page: Page) {
    page.on('request', request => {
      if (request.url().includes('/image?')) {
        this.pendingImageRequests.add(request);
      }
    });
    page.on('response', response => this.pendingImageRequests.delete(response.request()));
    page.on('requestfailed', request => this.pendingImageRequests.delete(request));
    page.on('load', () => this.pendingImageRequests.clear());
  }

  /** Repeats, because a loaded image can start further requests, as in the Viewer's filmstrip. */
  async waitForImages(): Promise<void> {
    do {
      await expect.poll(() => this.pendingImageRequests.size, { intervals: [50] }).toBe(0);
      await this.waitForAnimations();
    } while (this.pendingImageRequests.size > 0);
  }

  /**
   * Waits for `IDLE_FRAME_COUNT` consecutive frames without a DOM mutation or a CSS transition.
   * Skeletons and spinners animate forever, so they are ignored.
   */
  async waitForAnimations(): Promise<void> {
    await this.page.evaluate(async requiredFrameCount => {
      const isProgressBar = (node: Node) => node instanceof Element && node.role === 'progressbar';
      const isPageBusy = () =>
        document.getAnimations().some(animation => animation instanceof CSSTransition) ||
        Array.from(document.images).some(image => !image.complete && image.checkVisibility());

      let idleFrameCount = 0;
      const observer = new MutationObserver(mutations => {
        if (mutations.some(({ target }) => !isProgressBar(target))) {
          idleFrameCount = 0;
        }
      });
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });

      while (idleFrameCount < requiredFrameCount) {
        await new Promise(requestAnimationFrame);
        idleFrameCount = isPageBusy() ? 0 : idleFrameCount + 1;
      }
      observer.disconnect();
    }, IDLE_FRAME_COUNT);
  }
}
