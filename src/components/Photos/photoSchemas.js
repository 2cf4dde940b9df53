import { z } from 'zod';

import { isUploadedPhoto } from '../../services/api/photos';

// A photo field holds a local URI until its upload ends. These schemas stop the form until then.
const UPLOAD_PENDING = 'photos:errors.uploadPending';

export const photoUrlsSchema = z
  .array(z.string())
  .refine((urls) => urls.every(isUploadedPhoto), UPLOAD_PENDING);

export const avatarUrlSchema = z.string().refine(isUploadedPhoto, UPLOAD_PENDING).nullable();
