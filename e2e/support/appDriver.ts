import { expect, type Locator, type Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

import type { Schemas } from '@/services/api/types';
import type { Settings } from '@/store/settings';
import type { PreviewOptions } from '@dev/browser/previewOptions';

import { requestJson, type PlexControl } from './plexControl';

interface OpenOptions extends PreviewOptions {
  username?: string;
  serverName?: string;
  /** `null` starts at the Server Picker. */
  libraryTitle?: string | null;
  settings?: Partial<Settings>;
}

export class AppDriver {
  /** Every request that the page sent to the backend, in order. */
  readonly apiRequests: URL[] = [];

  constructor(
    private readonly page: Page,
    private readonly plex: PlexControl,
    readonly apiUrl: string,
  ) {
    page.on('request', request => {
      if (request.url().startsWith(apiUrl)) {
        this.apiRequests.push(new URL(request.url()));
      }
    });
  }

  /** Opens the app as installed, at Welcome. */
  async openSignedOut(previewOptions: PreviewOptions = {}): Promise<void> {
    await this.page.addInitScript(options => (window.previewOptions = options), {
      apiUrl: this.apiUrl,
      ...previewOptions,
    });
    await this.page.goto('/');
  }

  /** Signs in through the API and stores the result as the app would, skipping the pickers. */
  async open({
    username = 'demo',
    serverName = 'Home NAS',
    libraryTitle = 'Family Photos',
    settings,
    ...previewOptions
  }: OpenOptions = {}): Promise<void> {
    const pin = await requestJson<Schemas['SignInPin']>('POST', `${this.apiUrl}/auth/pins`, {});
    await this.plex.send('POST', '/sign-in', { username, code: pin.code });
    const account = await requestJson<{ token: string }>(
      'GET',
      `${this.apiUrl}/auth/pins/${pin.id}`,
    );
    const librarySelection =
      libraryTitle && (await this.findLibrary(account.token, serverName, libraryTitle));

    const now = new Date().toISOString();
    await this.storeInitialState('secure:session', {
      session: { ...account, signedInAt: now, tokenIssuedAt: now },
    });
    await this.storeInitialState('settings', { librarySelection, ...settings });
    await this.openSignedOut(previewOptions);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** The grid of the page in front. */
  getGrid(): Locator {
    return this.page.locator('[data-testid="media-grid"]:not([aria-hidden="true"] *)');
  }

  /** A tile or a card, by its item's title. */
  getCell(title: string): Locator {
    return this.getButton(new RegExp(`^${escapeRegExp(title)}, `)).first();
  }

  /** The mounted photo and clip tiles. */
  getTiles(): Locator {
    return this.getButton(/, (\d+ \w+ \d{4}|undated)/);
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).tap();
  }

  async openFolder(...titles: string[]): Promise<void> {
    for (const title of titles) {
      await (await this.scrollToCell(title)).tap();
      await expect(this.getHeading(title)).toBeVisible();
    }
  }

  /** Scrolls down until the cell is mounted, then centres it, clear of the floating tab bar. */
  async scrollToCell(title: string): Promise<Locator> {
    const cell = this.getCell(title);
    await expect(async () => {
      if ((await cell.count()) === 0) {
        await this.scrollGridBy(400);
      }
      await expect(cell).toBeAttached({ timeout: 300 });
    }).toPass({ intervals: [0] });
    await cell.evaluate(element => element.scrollIntoView({ block: 'center' }));
    return cell;
  }

  async scrollGridBy(distance: number): Promise<void> {
    await this.getGrid().evaluate((grid, top) => grid.scrollBy({ top }), distance);
  }

  /** Waits until an image inside `container` has decoded. */
  async expectImage(container: Locator): Promise<void> {
    const getMaxWidth = (images: HTMLImageElement[]) =>
      Math.max(0, ...images.map(image => image.naturalWidth));
    await expect.poll(() => container.locator('img').evaluateAll(getMaxWidth)).toBeGreaterThan(0);
  }

  private async findLibrary(token: string, serverName: string, libraryTitle: string) {
    const servers = await requestJson<Schemas['Server'][]>(
      'GET',
      `${this.apiUrl}/servers`,
      undefined,
      token,
    );
    const server = servers.find(({ name }) => name === serverName);
    const libraries = await requestJson<Schemas['Library'][]>(
      'GET',
      `${this.apiUrl}/servers/${server?.id}/libraries`,
      undefined,
      token,
    );
    return { server, library: libraries.find(({ title }) => title === libraryTitle) };
  }

  /** A reload keeps what the app has stored since. */
  private async storeInitialState(key: string, state: object): Promise<void> {
    await this.page.addInitScript(
      entry => localStorage.setItem(entry.key, localStorage.getItem(entry.key) ?? entry.value),
      { key, value: JSON.stringify({ state, version: 1 }) },
    );
  }
}
