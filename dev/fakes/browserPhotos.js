import { pickPhotos } from '../../src/adapters/photoPicker';

const CACHE_NAME = 'photo-copies';

function getCopyPath(name) {
  return `/${CACHE_NAME}/${name}`;
}

async function readBlob(uri) {
  return (await fetch(uri)).blob();
}

/** Keeps copies in the browser's Cache Storage. */
export const browserPhotos = {
  pickPhotos,

  async createUploadPart(uri) {
    return new File([await readBlob(uri)], 'photo.jpg', { type: 'image/jpeg' });
  },

  async saveCopy(name, uri) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getCopyPath(name), new Response(await readBlob(uri)));
  },

  async getCopyUri(name) {
    const response = await caches.match(getCopyPath(name), { cacheName: CACHE_NAME });
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async removeCopy(name) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCopyPath(name));
  },

  async removeAllCopies() {
    await caches.delete(CACHE_NAME);
  },
};
