import { foldText } from './text';

/** Returns the services whose names, with their category's, contain every word of `searchText`. */
export function matchServiceNames({ categories, services }, searchText) {
  const words = foldText(searchText).split(/\s+/);

  return services.filter((service) => {
    const category = categories.find(({ id }) => id === service.categoryId);
    const names = [service, category].flatMap(({ name }) => Object.values(name));
    const foldedNames = foldText(names.join(' '));
    return words.every((word) => foldedNames.includes(word));
  });
}
