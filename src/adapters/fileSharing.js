import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

function getDownloadDirectory() {
  return new Directory(Paths.cache, 'downloads');
}

export const fileSharing = {
  /**
   * Streams `url` to disk and opens the share sheet. The file stays until `removeDownloads()`,
   * because on Android the receiving app reads it after the sheet has closed.
   */
  async shareRemoteFile({ url, headers, fileName, mimeType }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
    await Sharing.shareAsync(file.uri, { mimeType });
  },

  async removeDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
