import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

// expo-file-system reports the status of a refused download only in the error's message.
const HTTP_STATUS_PATTERN = /status:? (\d{3})/;

function getDownloadDirectory() {
  return new Directory(Paths.cache, 'downloads');
}

async function downloadFile(url, file, headers) {
  try {
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
  } catch (cause) {
    const status = Number(cause.message.match(HTTP_STATUS_PATTERN)?.[1]) || null;
    throw Object.assign(new Error(`Download of ${url} failed`, { cause }), { status });
  }
}

export const fileSharing = {
  /**
   * Streams `url` to disk and opens the share sheet. The file stays until `removeDownloads()`,
   * because on Android the receiving app reads it after the sheet has closed.
   *
   * The error of a failed download has a `status`: the HTTP status, or null if the transfer failed.
   */
  async shareRemoteFile({ url, headers, fileName, mimeType }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    await downloadFile(url, file, headers);
    await Sharing.shareAsync(file.uri, { mimeType });
  },

  async removeDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
