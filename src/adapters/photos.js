import { Directory, File, Paths } from 'expo-file-system';

import { pickPhotos } from './photoPicker';

let selectedAccountId;

// The system may empty the cache directory, where the picker's files are.
function getCopyDirectory() {
  return new Directory(Paths.document, 'photo-copies', selectedAccountId);
}

function getCopyFile(name) {
  return new File(getCopyDirectory(), `${name}.jpg`);
}

/**
 * Copies survive a restart. Persist a copy's `name`, never its URI: the document directory's path
 * changes when iOS updates the app.
 */
export const photos = {
  pickPhotos,

  /** The functions for copies then reach only those of `accountId`. */
  selectAccount(accountId) {
    selectedAccountId = accountId;
  },

  // The server detects the format from the content, so a small PNG can have this type too.
  async createUploadPart(uri) {
    return { uri, name: 'photo.jpg', type: 'image/jpeg' };
  },

  async saveCopy(name, uri) {
    getCopyDirectory().create({ idempotent: true, intermediates: true });
    await new File(uri).copy(getCopyFile(name), { overwrite: true });
  },

  /** @returns {Promise<string | null>} Null if no copy is named `name`. */
  async getCopyUri(name) {
    const file = getCopyFile(name);
    return file.exists ? file.uri : null;
  },

  async removeCopy(name) {
    const file = getCopyFile(name);
    if (file.exists) file.delete();
  },

  async removeAllCopies() {
    const directory = getCopyDirectory();
    if (directory.exists) directory.delete();
  },
};
