import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';

import type { paths } from '@/services/api/schema';
import type { MediaItem, Schemas } from '@/services/api/types';

import { buildItemDetail, SCOPE } from '../builders';
import type { FakeBackend } from './index';

export type RoutePath = keyof paths;
export type RouteParameters = Partial<Record<string, string>>;

/** Returns the response body: null for 204, undefined for 404. */
type RouteHandler = (backend: FakeBackend, parameters: RouteParameters) => unknown;

export const ROUTE_HANDLERS: Partial<Record<RoutePath, RouteHandler>> = {
  '/auth/pins': (): Schemas['SignInPin'] => ({
    id: 'pin',
    code: 'code',
    authUrl: 'https://plex.test/auth',
  }),
  '/auth/pins/{id}': (backend): Schemas['SignInStatus'] =>
    backend.getRequests('/auth/pins/{id}').length >= backend.pollCountUntilToken
      ? backend.account
      : { token: null, accountUuid: null, username: null },
  '/auth/refresh': (): Schemas['RenewedToken'] => ({ token: 'renewed-token' }),
  '/auth/session': () => null,
  '/events': () => null,
  '/servers': backend => backend.servers,
  '/servers/{id}/libraries': (backend, { id }) =>
    backend.libraries.filter(library => library.serverId === id),
  '/libraries/{key}/items': (backend, parameters): Schemas['ItemPage'] => {
    const items = listItems(backend, parameters);
    const start = Number(parameters.start);
    return {
      total: items.length,
      folderCount: items.filter(item => item.kind === 'folder').length,
      revision: String(backend.items.length),
      items: items.slice(start, start + Number(parameters.size)),
    };
  },
  '/libraries/{key}/years': (backend, { key }): Schemas['YearCount'][] =>
    countByDatePrefix(listTimeline(backend, key), 'YYYY').map(({ year, count }) => ({
      year,
      count,
    })),
  '/libraries/{key}/months': (backend, { key }) =>
    countByDatePrefix(listTimeline(backend, key), 'YYYY-MM'),
  '/libraries/{key}/on-this-day': (backend, { key, date = '' }): Schemas['OnThisDayEntry'][] => {
    const items = listTimeline(backend, key).filter(
      ({ takenAt }) => takenAt?.endsWith(date.slice(4)) && takenAt < date,
    );
    return Object.entries(groupBy(items, 'takenAt')).map(([day, dayItems]) => ({
      date: day,
      count: dayItems.length,
      cover: dayItems[0] as MediaItem,
    }));
  },
  '/libraries/{key}/search': (backend, { key, q = '' }): Schemas['SearchResults'] => {
    const isMatch = ({ title }: { title: string }) => title.toLowerCase().includes(q.toLowerCase());
    const [clips, photos] = partition(listTimeline(backend, key).filter(isMatch), { kind: 'clip' });
    return {
      photos: photos.slice(0, 500),
      clips,
      collections: backend.collections.filter(isMatch),
      truncated: photos.length > 500,
    };
  },
  '/items': (backend, { ratingKeys = '' }) =>
    backend.items.filter(item => ratingKeys.split(',').includes(item.ratingKey)),
  '/items/{ratingKey}': (backend, { ratingKey = '' }): Schemas['ItemDetail'] | undefined => {
    const item = backend.items.find(candidate => candidate.ratingKey === ratingKey);
    const fileName = `${item?.title}.${item?.partPath?.split('.').at(-1)}`;
    return item && buildItemDetail(item, { fileName, ...backend.details[ratingKey] });
  },
  '/items/{ratingKey}/playback': (_backend, { ratingKey, forceHls }): Schemas['Playback'] =>
    forceHls === 'true'
      ? { kind: 'hls', url: `/stream/${ratingKey}/master.m3u8`, transcodeId: ratingKey ?? null }
      : {
          kind: 'direct',
          url: `/stream?path=/library/parts/${ratingKey}/1/file.mp4`,
          transcodeId: null,
        },
  '/stream/{transcodeId}/ping': () => null,
  '/stream/{transcodeId}/stop': () => null,
};

/** A folder lists its items in the order of `backend.items`, subfolders first. */
function listItems(
  backend: FakeBackend,
  { key, view, parent, order, year, date, tag, playlist }: RouteParameters,
): MediaItem[] {
  const collectionKey = tag ?? playlist;
  if (collectionKey) {
    return backend.collections.find(collection => collection.key === collectionKey)?.items ?? [];
  }
  if (view === 'timeline' || date) {
    const datePrefix = date ?? year;
    return listTimeline(backend, key).filter(
      item => !datePrefix || item.takenAt?.startsWith(datePrefix),
    );
  }
  const children = backend.items.filter(
    item => item.libraryKey === key && item.parentKey === (parent ?? null),
  );
  return partition(order === 'desc' ? children.reverse() : children, { kind: 'folder' }).flat();
}

function listTimeline(backend: FakeBackend, libraryKey = SCOPE.libraryKey): MediaItem[] {
  const items = backend.items.filter(
    item => item.libraryKey === libraryKey && item.kind !== 'folder',
  );
  return orderBy(items, item => item.takenAt ?? '', 'desc');
}

function countByDatePrefix(items: MediaItem[], prefixFormat: string): Schemas['MonthCount'][] {
  const counts = countBy(items, item => item.takenAt?.slice(0, prefixFormat.length) ?? '');
  return orderBy(Object.entries(counts), ([prefix]) => prefix, 'desc').map(([prefix, count]) => {
    const [year, month] = prefix.split('-').map(Number);
    return { year: year || null, month: month ?? null, count };
  });
}
