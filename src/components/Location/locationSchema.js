import { z } from 'zod';

export const EMPTY_LOCATION = { lat: null, lng: null, province: null, district: null, address: '' };

const POSITION_REQUIRED = 'location:errors.positionRequired';

/** Returns the schema of a LocationField's value. `addressSchema` validates the street address. */
export function buildLocationSchema(addressSchema) {
  return z.object({
    lat: z.number(POSITION_REQUIRED),
    lng: z.number(POSITION_REQUIRED),
    province: z.string(POSITION_REQUIRED),
    district: z.string(POSITION_REQUIRED),
    address: addressSchema,
  });
}
