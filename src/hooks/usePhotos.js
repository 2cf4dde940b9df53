import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import {
  checkPhotoExists,
  copyPhoto,
  getPhotoId,
  isUploadedPhoto,
  uploadPhoto,
} from '../services/api/photos';

/**
 * Uploads the local file at `uri` while the calling component is mounted, then calls
 * `onUploaded(url)`.
 */
export function usePhotoUpload(uri, onUploaded) {
  const { photos } = useAdapters();
  const [progress, setProgress] = useState(0);
  const [attemptCount, setAttemptCount] = useState(1);

  const { mutate, error } = useMutation({
    // Uploads in one scope run in sequence, so that each has the full bandwidth within its timeout.
    scope: { id: 'photoUpload' },
    mutationFn: async (signal) => {
      setProgress(0);
      return uploadPhoto(await photos.createUploadPart(uri), { onProgress: setProgress, signal });
    },
    onSuccess: ({ url }) => onUploaded(url),
  });

  useEffect(() => {
    const controller = new AbortController();
    mutate(controller.signal);
    return () => controller.abort();
  }, [attemptCount, mutate, uri]);

  return { progress, error, retry: () => setAttemptCount(attemptCount + 1) };
}

/**
 * The server deletes an upload that stays unattached for 7 days, so a draft keeps local copies.
 * `renewPhotoUrls(urls)` uploads each deleted photo again from its copy and returns the current
 * URLs. A URL without a copy is returned unchanged.
 */
export function useDraftPhotos() {
  const { photos } = useAdapters();

  const renewPhotoUrls = useCallback(
    async (urls) => {
      const renewedUrls = [];
      for (const url of urls) {
        renewedUrls.push(await renewPhotoUrl(photos, url));
      }
      return renewedUrls;
    },
    [photos],
  );

  const removePhotoCopies = useCallback(
    (urls) =>
      Promise.all(urls.filter(isUploadedPhoto).map((url) => photos.removeCopy(getPhotoId(url)))),
    [photos],
  );

  const savePhotoCopy = useCallback((url, uri) => photos.saveCopy(getPhotoId(url), uri), [photos]);

  return { savePhotoCopy, renewPhotoUrls, removePhotoCopies };
}

// The previous copy is kept, because the stored draft names it until the caller saves the new URL.
async function renewPhotoUrl(photos, url) {
  const uri = isUploadedPhoto(url) && (await photos.getCopyUri(getPhotoId(url)));
  if (!uri || (await checkPhotoExists(url))) return url;

  const photo = await uploadPhoto(await photos.createUploadPart(uri));
  await photos.saveCopy(photo.id, uri);
  return photo.url;
}

/** Returns `urls` with each of `attachedUrls` replaced by an unattached copy on the server. */
export function copyAttachedPhotos(urls, attachedUrls) {
  return Promise.all(
    urls.map(async (url) => (attachedUrls.includes(url) ? (await copyPhoto(url)).url : url)),
  );
}
