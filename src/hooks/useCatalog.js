import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchCategories, fetchService, fetchServices } from '../services/api/catalog';
import { matchServiceNames } from '../utils/matchServiceNames';
import { queryRoots } from './queryRoots';

// The catalog changes only with a server release.
const STALE_TIME_MS = 60 * 60 * 1000;

const CATALOG_KEY = [queryRoots.catalog, 'all'];

const indexById = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

async function fetchCatalog() {
  const [categories, services] = await Promise.all([fetchCategories(), fetchServices()]);
  return { categories, services };
}

function buildCatalogTree({ categories: entries, services }) {
  const listChildren = (parentId) =>
    entries
      .filter((entry) => entry.parentId === parentId)
      .sort((first, second) => first.sortOrder - second.sortOrder);
  const attachServices = (category) => ({
    ...category,
    services: services.filter((service) => service.categoryId === category.id),
  });
  const groups = listChildren(null).map((group) => ({
    ...group,
    categories: listChildren(group.id).map(attachServices),
  }));
  const categories = groups.flatMap((group) => group.categories);

  return {
    groups,
    categories,
    categoriesById: indexById(categories),
    servicesById: indexById(services),
  };
}

// Every provider card reads the catalog, so all observers share one tree.
const treesByResponse = new WeakMap();

function selectCatalogTree(response) {
  if (!treesByResponse.has(response)) treesByResponse.set(response, buildCatalogTree(response));
  return treesByResponse.get(response);
}

/**
 * `data` is `{groups, categories, categoriesById, servicesById}`. A group has its `categories`, and
 * a category its `services`.
 */
export function useCatalog() {
  return useQuery({
    queryKey: CATALOG_KEY,
    queryFn: fetchCatalog,
    select: selectCatalogTree,
    staleTime: STALE_TIME_MS,
  });
}

/** A service with its questions. Idle without `serviceId`. */
export function useService(serviceId) {
  return useQuery({
    queryKey: [queryRoots.catalog, 'service', serviceId],
    queryFn: () => fetchService(serviceId),
    enabled: Boolean(serviceId),
    staleTime: STALE_TIME_MS,
  });
}

/**
 * The services that match `searchText`, best first. The last matches stay while the next load.
 * Without a connection, only the names in the cached catalog match: the server has the synonyms.
 */
export function useServiceMatches(searchText) {
  const queryClient = useQueryClient();

  async function findMatches() {
    try {
      return await fetchServices(searchText);
    } catch (error) {
      const catalog = queryClient.getQueryData(CATALOG_KEY);
      if (error.isNetworkError && catalog) return matchServiceNames(catalog, searchText);
      throw error;
    }
  }

  return useQuery({
    queryKey: [queryRoots.catalog, 'matches', searchText],
    queryFn: findMatches,
    placeholderData: keepPreviousData,
    // Always stale, so that the server's matches replace the offline ones after a reconnect.
    staleTime: 0,
    gcTime: 60_000,
    meta: { persist: false },
  });
}
