import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 10;

/** With the uneven gaps of a busy machine, gesture-handler can estimate a reversed velocity. */
const STEP_INTERVAL_MS = 16;

/** Chromium drops the next tap after a fling, so fingers rest before they lift. */
const REST_BEFORE_RELEASE_MS = 150;
const LONG_PRESS_MS = 700;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} is not visible`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends real touch events, including the multi-touch ones that Playwright has no API for. */
export class TouchDriver {
  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async swipe(from: Point, to: Point): Promise<void> {
    await this.drag([from, to]);
    await this.release();
  }

  async pinch({ x, y }: Point, fromDistance: number, toDistance: number): Promise<void> {
    const getPath = (direction: number): [Point, Point] => [
      { x: x + (direction * fromDistance) / 2, y },
      { x: x + (direction * toDistance) / 2, y },
    ];
    await this.drag(getPath(-1), getPath(1));
    await this.release();
  }

  async longPress(locator: Locator): Promise<void> {
    await this.dispatchTouch('touchStart', [await getCenter(locator)]);
    await this.release(LONG_PRESS_MS);
  }

  /** Moves one finger along each path and leaves the fingers down. */
  async drag(...paths: [from: Point, to: Point][]): Promise<void> {
    const startTimeMs = Date.now();
    for (let step = 0; step <= STEP_COUNT; step++) {
      const progress = step / STEP_COUNT;
      const points = paths.map(([from, to]) => ({
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress,
      }));
      await this.dispatchTouch(
        step === 0 ? 'touchStart' : 'touchMove',
        points,
        startTimeMs + step * STEP_INTERVAL_MS,
      );
    }
  }

  async release(restMs = REST_BEFORE_RELEASE_MS): Promise<void> {
    await this.page.waitForTimeout(restMs);
    await this.dispatchTouch('touchEnd', []);
  }

  private async dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
    timeMs = Date.now(),
  ): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      timestamp: timeMs / 1000,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }
}
