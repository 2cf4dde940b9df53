import { z } from 'zod';

import { buildListSchema, buildNumberSchema, buildTextSchema } from '../../components/Form';
import { buildLocationSchema, EMPTY_LOCATION } from '../../components/Location/locationSchema';
import { avatarUrlSchema } from '../../components/Photos/photoSchemas';
import constraints from '../../services/api/constraints.json';
import { hoursSchema, toHoursValue } from './hoursForm';

export const limits = constraints.ProviderProfileInput;

// An amount or a range without a currency, such as "750" or "900 - 1.500".
const BARE_AMOUNT_PATTERN = /^\d[\d.,]{0,11}( ?[-–] ?\d[\d.,]{0,11})?$/;

const priceHintSchema = buildTextSchema(constraints.OfferedServiceInput.priceHint).transform(
  (hint) => (BARE_AMOUNT_PATTERN.test(hint) ? `₺${hint}` : hint),
);

export const profileSchema = z.object({
  serviceIds: buildListSchema({ maxItems: limits.services.maxItems }).min(
    limits.services.minItems,
    'providerSetup:services.required',
  ),
  priceHints: z.record(z.string(), priceHintSchema),
  location: buildLocationSchema(buildTextSchema(limits.baseAddress)),
  radiusKm: buildNumberSchema(limits.radiusKm, { isInteger: true }),
  hours: hoursSchema,
  avatarUrl: avatarUrlSchema,
  bio: buildTextSchema(limits.bio),
  experienceYears: buildNumberSchema(limits.experienceYears, { isInteger: true, isOptional: true }),
  phone: buildTextSchema(limits.phone),
  showPhone: z.boolean(),
});

/** The form's name for each API field whose name differs. */
export const profileFieldNames = {
  services: 'serviceIds',
  baseLat: 'location.lat',
  baseAddress: 'location.address',
  district: 'location.district',
};

export function buildInitialValues(searchCenter) {
  return {
    serviceIds: [],
    priceHints: {},
    location: { ...EMPTY_LOCATION, ...searchCenter },
    radiusKm: '10',
    hours: toHoursValue({}),
    avatarUrl: null,
    bio: '',
    experienceYears: '',
    phone: '',
    showPhone: false,
  };
}

export function toFormValues(profile) {
  return {
    serviceIds: profile.services.map(({ service }) => service.id),
    priceHints: Object.fromEntries(
      profile.services.map(({ service, priceHint }) => [service.id, priceHint]),
    ),
    location: {
      lat: profile.baseLat,
      lng: profile.baseLng,
      province: profile.province,
      district: profile.district,
      address: profile.baseAddress,
    },
    radiusKm: String(profile.radiusKm),
    hours: toHoursValue(profile.weeklyHours),
    avatarUrl: profile.avatarUrl,
    bio: profile.bio,
    experienceYears: String(profile.experienceYears ?? ''),
    phone: profile.formattedPhone ?? '',
    showPhone: profile.showPhone,
  };
}

/** Converts values that `profileSchema` parsed. The avatar belongs to the account, not here. */
export function toProfileBody({ location, priceHints, ...values }) {
  return {
    services: values.serviceIds.map((id) => ({ serviceId: id, priceHint: priceHints[id] ?? '' })),
    baseLat: location.lat,
    baseLng: location.lng,
    baseAddress: location.address,
    province: location.province,
    district: location.district,
    radiusKm: values.radiusKm,
    weeklyHours: values.hours,
    bio: values.bio,
    experienceYears: values.experienceYears,
    phone: values.phone,
    showPhone: values.showPhone,
  };
}
