/** Returns the catalog `entries` that have the given `slugs`, in the order of `slugs`. */
export function pickBySlugs(entries, slugs) {
  return slugs.flatMap((slug) => entries.filter((entry) => entry.slug === slug));
}
