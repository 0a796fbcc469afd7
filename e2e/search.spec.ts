import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

/** Clears the field first, so the results on screen are never an earlier query's. */
async function searchText(page: Page, text: string) {
  await page.getByRole('searchbox').clear();
  await expect(page.getByRole('heading', { name: 'Find any photo' })).toBeVisible();
  await page.getByRole('searchbox').fill(text);
}

test('case and surrounding spaces do not change the results', async ({ app, page }) => {
  await app.open();
  await app.openTab('Search');
  const labelsByText = [];

  for (const text of ['beach', 'BEACH', ' beach ']) {
    await searchText(page, text);
    await expect(app.getCell('Beach walk')).toBeVisible();
    labelsByText.push(await app.getTiles().evaluateAll(tiles => tiles.map(tile => tile.ariaLabel)));
  }

  const [expectedLabels] = labelsByText;
  expect(labelsByText).toEqual([expectedLabels, expectedLabels, expectedLabels]);
});

test('digits, accents, symbols and commas match as text', async ({ app, page, plex }) => {
  const titlesByQuery = {
    '0042': 'IMG_0042',
    'caf\u00e9': 'Afternoon at the café',
    'cafe\u0301': 'Afternoon at the café',
    "& Theo's": "Maya & Theo's sunflower",
    '%': '100% #1 "wave" 🌊',
    '#1 "wave" 🌊': '100% #1 "wave" 🌊',
    'beach,lake': 'Between beach,lake and sky',
  };
  await plex.send('POST', '/servers/Home NAS/libraries/Family Photos/items', {
    items: [{ title: titlesByQuery['%'] }, { title: titlesByQuery['beach,lake'] }],
  });
  await app.open();
  await app.openTab('Search');

  for (const [query, expectedTitle] of Object.entries(titlesByQuery)) {
    await test.step(query, async () => {
      await searchText(page, query);

      await expect(app.getCell(expectedTitle)).toBeVisible();
      await expect(app.getTiles()).toHaveCount(1);
    });
  }
});

test('photos of another library do not match', async ({ app, page }) => {
  await app.open({ libraryTitle: 'Scanned slides' });
  await app.openTab('Search');

  await searchText(page, '0042');

  await expect(app.getHeading('No matches')).toBeVisible();
});
