import { getTiles, getTileTitles } from './grid';

/**
 * Returns the titles of the tiles that `action` re-renders. Each render of a tile gives its native
 * view a new `style` array.
 */
export async function listRenderedTiles(action: () => Promise<void>) {
  const previousStyles = new Set(getTiles().map(tile => tile.props.style));
  await action();
  const tiles = getTiles();
  return getTileTitles().filter((_title, index) => !previousStyles.has(tiles[index]?.props.style));
}
