async function downloadBlob(url, headers) {
  const response = await fetch(url, { headers }).catch(() => null);
  if (response?.ok) return response.blob();
  throw Object.assign(new Error(`Download of ${url} failed`), { status: response?.status ?? null });
}

/** Saves the file through the browser's download manager. */
export const browserFileSharing = {
  async shareRemoteFile({ url, headers, fileName }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await downloadBlob(url, headers));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async removeDownloads() {},
};
