import { createPlayerRequests } from '@/pages/Slideshow/playerRequests';
import { createApiClient } from '@/services/api/client';
import { createQueryClient } from '@/services/api/queryClient';
import type { MediaItem } from '@/services/api/types';
import { createQueryStorage } from '@/services/database/queryStorage';
import { SlideshowPlayer } from '@/services/slideshow/player';
import type { PlayerDependencies, PlayerOptions } from '@/services/slideshow/playerTypes';
import type { Direction } from '@/services/slideshow/slideQueue';
import { ViewSurface } from '@/services/slideshow/surface/viewSurface';

import { SCOPE } from './builders';
import { createMigratedDatabase } from './database';
import { FakeBackend } from './fakeBackend';
import { FakeImageDecoder } from './fakeImageDecoder';

export const INTERVAL_MS = 2_000;

const WIFI = { isOnline: true, isMetered: false, isLowDataMode: false };

const DEFAULT_OPTIONS: PlayerOptions = {
  order: 'display',
  intervalMs: INTERVAL_MS,
  fadeMs: 500,
  preloadCount: 2,
  isLooping: false,
  isMuted: false,
};

interface FixtureOptions
  extends Partial<PlayerOptions>, Partial<Pick<PlayerDependencies, 'list' | 'startIndex'>> {
  /** Photos whose image request fails. */
  corruptItems?: MediaItem[];
  /** Photos whose image request never ends. */
  hangingItems?: MediaItem[];
  /** Selects the requests that get a 500 response, by their query. */
  isFailingRequest?: (query: URLSearchParams) => boolean;
}

export const advanceTimers = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

/** A player on the app's query cache and a fake backend that holds `items`. It is not started. */
export async function createPlayerFixture(
  items: MediaItem[],
  {
    list = { kind: 'folder', order: 'asc' },
    startIndex,
    corruptItems = [],
    hangingItems = [],
    isFailingRequest,
    ...initialOptions
  }: FixtureOptions = {},
) {
  const backend = new FakeBackend({ items });
  const access = { apiUrl: 'https://backend.test', token: 'token', serverId: SCOPE.serverId };
  const api = createApiClient(access.apiUrl, async (request, init) =>
    isFailingRequest?.(new URL(request.url).searchParams)
      ? new Response(null, { status: 500 })
      : backend.fetch(request, init),
  );
  const database = await createMigratedDatabase();
  const queryClient = createQueryClient(createQueryStorage(database), jest.fn());
  const context = { api, database, scope: SCOPE };

  const decoder = new FakeImageDecoder(() => !backend.faults.has('*'));
  corruptItems.forEach(item => decoder.setFault(item, 'error'));
  hangingItems.forEach(item => decoder.setFault(item, 'hang'));

  let options = { ...DEFAULT_OPTIONS, ...initialOptions };
  const dependencies: PlayerDependencies = {
    list,
    startIndex,
    ...createPlayerRequests(queryClient, context, access, () => WIFI),
    onSkip: jest.fn(),
  };
  const player = new SlideshowPlayer(dependencies, options);

  const shownTitles: string[] = [];
  player.store.subscribe(({ shownCount, currentItem }, previousState) => {
    if (currentItem && shownCount !== previousState.shownCount) {
      shownTitles.push(currentItem.title);
    }
  });

  async function start(pixelSize = { width: 1170, height: 2532 }) {
    const surface = new ViewSurface(source => decoder.decodeImage(source, pixelSize.height));
    const detachOutput = player.attachOutput({ surface, getPixelSize: () => pixelSize });
    await advanceTimers(0);
    return () => {
      detachOutput();
      surface.releaseAllSlides();
    };
  }

  async function changeOptions(changes: Partial<PlayerOptions>) {
    options = { ...options, ...changes };
    player.setOptions(options);
    await advanceTimers(0);
  }

  async function step(direction: Direction) {
    player.step(direction);
    await advanceTimers(0);
  }

  const { getState } = player.store;
  return {
    player,
    backend,
    decoder,
    queryClient,
    dependencies,
    shownTitles,
    getState,
    start,
    changeOptions,
    step,
  };
}

export async function startPlayer(items: MediaItem[], options?: FixtureOptions) {
  const fixture = await createPlayerFixture(items, options);
  return { ...fixture, stop: await fixture.start() };
}

export function getTitles(items: MediaItem[]): string[] {
  return items.map(item => item.title);
}
