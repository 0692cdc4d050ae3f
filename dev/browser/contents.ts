import type {FileContents} from '../standIns/fileStore';
import type {StringContents} from '../standIns/storage';

const openFileCache = (): Promise<Cache> => caches.open('files');

/** Survives a page reload, which stands for a restart of the app. */
export const browserFiles: FileContents = {
  async get(path) {
    const response = await (await openFileCache()).match(encodeURIComponent(path));
    return response && new Uint8Array(await response.arrayBuffer());
  },
  set: async (path, bytes) => (await openFileCache()).put(encodeURIComponent(path), new Response(bytes)),
  delete: async path => (await openFileCache()).delete(encodeURIComponent(path)),
  keys: async () =>
    (await (await openFileCache()).keys()).map(({url}) => decodeURIComponent(url.slice(url.lastIndexOf('/') + 1))),
};

export const browserStrings: StringContents = {
  get: key => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  delete: key => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
};
