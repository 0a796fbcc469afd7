import { fireEvent } from '@testing-library/react-native';

import { openTab, pressButton } from '@tests/support/browsing';
import { buildPhoto, buildServer } from '@tests/support/builders';
import { findCell, getTileTitles } from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';

test('an accessibility action selects a tile without a long press', async () => {
  await renderApp({ items: [buildPhoto({ title: 'Beach' })] });

  await fireEvent(await findCell('Beach'), 'accessibilityAction', {
    nativeEvent: { actionName: 'select' },
  });

  expect(await findCell('Beach')).toBeSelected();
});

test('pressing the selected tab refreshes its grid without a pull', async () => {
  const { backend } = await renderApp({ items: [buildPhoto({ title: 'Beach' })] });
  await findCell('Beach');
  backend.items.push(buildPhoto({ title: 'Added' }));

  await openTab('Folders');

  expect(getTileTitles()).toEqual(['Beach', 'Added']);
});

test('"Refresh" updates the list of servers without a pull', async () => {
  const { backend } = await renderApp({ startAt: 'ServerPicker' });
  await findCell('Home NAS');
  backend.servers.push(buildServer({ id: 'cottage', name: 'Cottage' }));

  await pressButton('Refresh');

  expect(await findCell('Cottage')).toBeOnTheScreen();
});
