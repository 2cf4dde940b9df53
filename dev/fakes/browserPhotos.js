import { pickPhotos } from '../../src/adapters/photoPicker';

let cacheName;

function getCopyPath(name) {
  return `/photo-copies/${name}`;
}

async function readBlob(uri) {
  return (await fetch(uri)).blob();
}

/** Keeps copies in the browser's Cache Storage. */
export const browserPhotos = {
  pickPhotos,

  selectAccount(accountId) {
    cacheName = `photo-copies/${accountId}`;
  },

  async createUploadPart(uri) {
    return new File([await readBlob(uri)], 'photo.jpg', { type: 'image/jpeg' });
  },

  async saveCopy(name, uri) {
    const cache = await caches.open(cacheName);
    await cache.put(getCopyPath(name), new Response(await readBlob(uri)));
  },

  async getCopyUri(name) {
    const response = await caches.match(getCopyPath(name), { cacheName });
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async removeCopy(name) {
    const cache = await caches.open(cacheName);
    await cache.delete(getCopyPath(name));
  },

  async removeAllCopies() {
    await caches.delete(cacheName);
  },
};
