import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { fileSharing } from '../../src/adapters/fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const download = {
  url: 'https://api.example.com/me/export',
  headers: { Authorization: 'Bearer token-1' },
  fileName: 'data.zip',
  mimeType: 'application/zip',
};

const getSharedFile = () => new File(Sharing.shareAsync.mock.calls[0][0]);

beforeEach(() => {
  Sharing.shareAsync.mockClear();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => file.write('zip'));
});

test('the download sends the headers and may replace an earlier file', async () => {
  await fileSharing.shareRemoteFile(download);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(download.url, expect.any(File), {
    headers: download.headers,
    idempotent: true,
  });
});

test('the share sheet gets the downloaded file', async () => {
  await fileSharing.shareRemoteFile(download);

  expect(await getSharedFile().text()).toBe('zip');
});

test('a failed download opens no share sheet', async () => {
  File.downloadFileAsync.mockRejectedValue(new Error('status 429'));

  await expect(fileSharing.shareRemoteFile(download)).rejects.toThrow(download.url);

  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});

test.each([
  ['Unable to download a file: response has status: 429', 429],
  ['Unable to download a file: response has status 503', 503],
  ['Unable to download a file: The network connection was lost.', null],
])('the native error %p has the status %p', async (message, status) => {
  File.downloadFileAsync.mockRejectedValue(new Error(message));

  await expect(fileSharing.shareRemoteFile(download)).rejects.toMatchObject({ status });
});

test('removeDownloads deletes a shared file', async () => {
  await fileSharing.shareRemoteFile(download);

  await fileSharing.removeDownloads();

  expect(getSharedFile().exists).toBe(false);
});
