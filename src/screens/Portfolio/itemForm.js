import { z } from 'zod';

import { buildTextSchema } from '../../components/Form';
import { photoUrlsSchema } from '../../components/Photos/photoSchemas';
import constraints from '../../services/api/constraints.json';

export const limits = constraints.PortfolioItemInput;

const sharedFields = {
  title: buildTextSchema(limits.title),
  description: buildTextSchema(limits.description),
  photoUrls: photoUrlsSchema,
};

/** Parses the form into the API's body. A document is kept only for a certification. */
export const itemSchema = z
  .discriminatedUnion('isCertification', [
    z.object({ ...sharedFields, isCertification: z.literal(false) }),
    z.object({
      ...sharedFields,
      isCertification: z.literal(true),
      documentUrls: photoUrlsSchema.min(1, 'portfolio:form.documentRequired'),
    }),
  ])
  .transform(({ documentUrls, ...body }) => ({ ...body, documentUrl: documentUrls?.[0] ?? null }));

export function toFormValues({
  title = '',
  description = '',
  photoUrls = [],
  isCertification,
  documentUrl,
}) {
  const documentUrls = documentUrl ? [documentUrl] : [];
  return { title, description, photoUrls, isCertification, documentUrls };
}
