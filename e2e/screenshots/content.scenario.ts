import { test } from './fixtures';
import { closeSheet, pauseSlideshow, selectItems, serveWhiteImages } from './steps';

const LIBRARY_TITLE = 'Photographs from both sides of the family, 1950 to today';
const FOLDER_TITLE = 'A summer driving from Lisbon to Tallinn in a borrowed van';
const PHOTO_TITLE =
  'Everyone on the harbor wall, five minutes before the last ferry left without us';
const TAGS = ['harbor', 'the long way round through the Baltic states and back again', 'van'];

test('long titles', async ({ app, captureScreen, page, plex, viewer }) => {
  await plex.addSyntheticLibrary({ title: LIBRARY_TITLE, itemCount: 6, shape: 'flat' });
  await plex.send('POST', `/servers/Home NAS/libraries/${LIBRARY_TITLE}/items`, {
    folder: FOLDER_TITLE,
    items: [{ title: PHOTO_TITLE, takenAt: '2023-09-27T18:00:00', tags: TAGS }],
  });
  await app.open({ libraryTitle: LIBRARY_TITLE, settings: { slideshowIntervalSec: 10 } });
  await app.openTab('Settings');
  await captureScreen('long-settings', app.getHeading('Settings'));

  await app.openTab('Folders');
  await captureScreen('long-library', app.getCell(FOLDER_TITLE));

  await app.openFolder(FOLDER_TITLE);
  await captureScreen('long-folder', app.getCell(PHOTO_TITLE));

  await viewer.open(PHOTO_TITLE);
  await captureScreen('long-viewer', viewer.getImage());

  await app.getButton('Info').tap();
  await captureScreen('long-info', app.getButton('harbor, tag'));

  await closeSheet(page);
  await app.getButton('Slideshow').last().tap();
  await pauseSlideshow(page);
  await captureScreen('long-slideshow', app.getButton('Play'));
});

test('white photos', async ({ app, captureScreen, page, touch, viewer }) => {
  await serveWhiteImages(page);
  await app.open({ settings: { slideshowIntervalSec: 10, slideshowShowsDate: true } });
  await app.openTab('Timeline');
  await app.getHeading('On this day').waitFor();
  await captureScreen('white-timeline', app.getTiles());

  await app.openTab('Folders');
  await selectItems(app, touch, 'Beach walk');
  await app.getButton('Add to favorites').tap();
  await selectItems(app, touch, 'Harbor lights');
  await captureScreen('white-selection', app.getHeading('1 selected'));

  await app.getButton('Cancel selection').tap();
  await viewer.open('Tall pines');
  await captureScreen('white-viewer', viewer.getImage());

  await app.getButton('Slideshow').last().tap();
  await pauseSlideshow(page);
  await captureScreen('white-slideshow', app.getButton('Play'));
});
