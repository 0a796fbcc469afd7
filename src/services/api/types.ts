import type { components } from './schema';

/** The backend's models, generated from `server/openapi.json`. */
export type Schemas = components['schemas'];

export type ItemPage = Schemas['ItemPage'];
export type MediaItem = Schemas['MediaItem'];
export type FolderReference = Schemas['Ancestor'];
export type ServerSummary = Pick<Schemas['Server'], 'id' | 'name' | 'owned'>;
export type LibrarySummary = Pick<Schemas['Library'], 'key' | 'title' | 'canDownload'>;

/** Plex keys are unique only per server, and device data is private to an account. */
export interface LibraryScope {
  accountUuid: string;
  serverId: string;
  libraryKey: string;
}
