import { createApiClient, createUser } from './api';

export async function fetchService(slug) {
  const { items } = await createApiClient().get('/services');
  return items.find((service) => service.slug === slug);
}

/**
 * Signs up a listed provider who is based at `location`. `profileFields` have the API's names, such
 * as `radiusKm`. Returns the user of `createUser`, with `profile`.
 */
export async function createProvider({
  location,
  displayName = 'Mehmet Demir',
  roles = ['provider'],
  serviceSlugs = ['leak-repair'],
  apiUrl,
  ...profileFields
}) {
  const provider = await createUser({ displayName, roles, apiUrl });
  const services = await Promise.all(serviceSlugs.map(fetchService));
  const profile = await provider.api.put('/me/provider-profile', {
    baseLat: location.lat,
    baseLng: location.lng,
    radiusKm: 10,
    availableNow: true,
    services: services.map((service) => ({ serviceId: service.id })),
    ...profileFields,
  });
  return { ...provider, profile };
}
