import { MINUTE_MS } from '@/constants/time';
import { buildFolder, buildPhoto, buildPhotos } from '@tests/support/builders';
import { advanceTimers, createPlayerFixture, startPlayer } from '@tests/support/slideshowPlayer';

const trips = buildFolder();
const lakes = buildFolder({ parentKey: trips.ratingKey });
const items = [
  trips,
  lakes,
  buildPhoto({ title: 'Boats', parentKey: lakes.ratingKey }),
  buildPhoto({ title: 'Summit', parentKey: trips.ratingKey }),
];
const list = { kind: 'folder', parentKey: trips.ratingKey, order: 'asc' } as const;

test.each(['display', 'shuffled'] as const)(
  'a subfolder whose listing keeps failing is skipped in %s order',
  async order => {
    const { shownTitles, getState } = await startPlayer(items, {
      list,
      order,
      isFailingRequest: query => query.get('parent') === lakes.ratingKey,
    });

    await advanceTimers(MINUTE_MS);

    expect(shownTitles).toEqual(['Summit']);
    expect(getState()).toMatchObject({ status: 'ended', isConnectionLost: false });
  },
);

test('the items of a page that keeps failing are skipped', async () => {
  const { shownTitles } = await startPlayer(buildPhotos(201), {
    startIndex: 99,
    isFailingRequest: query => query.get('start') === '100',
  });

  await advanceTimers(MINUTE_MS);

  expect(shownTitles).toEqual(['Photo 99', 'Photo 200']);
});

test('a listing that fails during an outage is not skipped', async () => {
  const { backend, dependencies, shownTitles, start } = await createPlayerFixture(items, { list });
  await dependencies.loadPage(list, 0);
  backend.faults.set('*', 'proxy_error');
  await start();
  await advanceTimers(MINUTE_MS);

  backend.faults.clear();
  await advanceTimers(MINUTE_MS);

  expect(shownTitles).toEqual(['Boats', 'Summit']);
});

describe('a first page that keeps failing', () => {
  async function failFirstPage() {
    const isFailingRequest = jest.fn(query => query.get('parent') === trips.ratingKey);
    const fixture = await startPlayer(items, { list, isFailingRequest });
    await advanceTimers(MINUTE_MS);
    return { ...fixture, isFailingRequest };
  }

  test('fails the slideshow', async () => {
    const { getState } = await failFirstPage();

    expect(getState().status).toBe('failed');
  });

  test('is requested again by a restart', async () => {
    const { player, shownTitles, isFailingRequest } = await failFirstPage();
    isFailingRequest.mockReturnValue(false);

    player.restart();
    await advanceTimers(0);

    expect(shownTitles).toEqual(['Boats']);
  });
});
