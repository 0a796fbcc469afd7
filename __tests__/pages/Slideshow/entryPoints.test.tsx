import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { insertFavorites } from '@/services/database/favorites';
import { buildFolder, buildPhoto, SCOPE } from '@tests/support/builders';
import { findCell } from '@tests/support/grid';
import { getSlideTitle, renderSlideshowSource } from '@tests/support/slideshowPage';

/** A multiple of 4 years, so that 29 February has an anniversary too. */
const anniversary = dayjs().subtract(4, 'years').format('YYYY-MM-DD');

const beach = buildPhoto({ title: 'Beach', takenAt: dayjs().format('YYYY-MM-DD') });
const boats = buildPhoto({ title: 'Boats', takenAt: anniversary });
const garden = buildPhoto({ title: 'Garden', takenAt: '1999-04-04' });
const items = [buildFolder(), beach, boats, garden];

test('the Timeline plays every year, oldest first if that is chosen', async () => {
  const settings = { slideshowOldestFirst: true };
  const { press, startSlideshow } = await renderSlideshowSource({ items, settings });
  await press('Timeline', 'tab');

  await startSlideshow();

  expect(getSlideTitle()).toBe('Garden');
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('an "On this day" card plays that day', async () => {
  const { press, startSlideshow } = await renderSlideshowSource({ items });
  await press('Timeline', 'tab');
  await press(/^4 years ago/);

  await startSlideshow();

  expect(getSlideTitle()).toBe('Boats');
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

test('"Play all" plays this day of every earlier year', async () => {
  const takenAt = dayjs().subtract(8, 'years').format('YYYY-MM-DD');
  const { press } = await renderSlideshowSource({ items: [...items, buildPhoto({ takenAt })] });
  await press('Timeline', 'tab');

  await press(/^Play all/);

  expect(getSlideTitle()).toBe('Boats');
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('Favorites plays the favorites', async () => {
  const { services, press, restartApp, startSlideshow } = await renderSlideshowSource({ items });
  await insertFavorites(services.database, SCOPE, [garden]);
  await restartApp();
  await press('Favorites', 'tab');

  await startSlideshow();

  expect(getSlideTitle()).toBe('Garden');
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

test('the Viewer plays from its item', async () => {
  const { user, startSlideshow } = await renderSlideshowSource({ items });
  await user.press(await findCell('Boats'));

  await startSlideshow();

  expect(getSlideTitle()).toBe('Boats');
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});
