/** Saves the file through the browser's download manager. */
export const browserFileSharing = {
  async shareRemoteFile({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`GET ${url} returned ${response.status}`);
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async removeDownloads() {},
};
