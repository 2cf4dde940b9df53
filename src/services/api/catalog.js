import { api } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CategorySummary'][]>} The groups and their categories. */
export async function fetchCategories() {
  const { items } = await api.get('/categories');
  return items;
}

/** @returns {Promise<Schemas['ServiceSummary'][]>} The matches of `searchText`, or all services. */
export async function fetchServices(searchText) {
  const { items } = await api.get('/services', { params: { q: searchText } });
  return items;
}

/** @returns {Promise<Schemas['ServiceDetail']>} */
export function fetchService(serviceId) {
  return api.get(`/services/${serviceId}`);
}
