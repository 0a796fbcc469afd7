import type { AppDriver } from './appDriver';

/** The labels of the tiles whose centre is inside the grid's viewport, in order. */
export function getVisibleTileLabels(app: AppDriver): Promise<string[]> {
  return app.getTiles().evaluateAll(tiles => {
    const viewport = tiles[0]?.closest('[data-testid="media-grid"]')?.getBoundingClientRect();
    return tiles
      .filter(tile => {
        const { top, height } = tile.getBoundingClientRect();
        return viewport && top + height / 2 > viewport.top && top + height / 2 < viewport.bottom;
      })
      .map(tile => tile.ariaLabel ?? '');
  });
}

export function getPageRequests(app: AppDriver): URL[] {
  return app.apiRequests.filter(url => /^\/libraries\/\d+\/items$/.test(url.pathname));
}
