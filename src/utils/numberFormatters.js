const MIN_DISTANCE_KM = 0.1;
const WHOLE_DISTANCE_FROM_KM = 10;

/** `t` translates keys of the `common` namespace. */
export function createNumberFormatters(language, t) {
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  const ratingFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  const formatNumber = (value) => numberFormat.format(value);
  const formatPrice = (priceTry) => `₺${formatNumber(priceTry)}`;

  /** One decimal under 10 km, whole kilometers from there. */
  function formatDistance(distanceKm) {
    if (distanceKm < MIN_DISTANCE_KM) return `<${formatNumber(MIN_DISTANCE_KM)} km`;
    const fractionDigits = distanceKm < WHOLE_DISTANCE_FROM_KM ? 1 : 0;
    return `${formatNumber(Number(distanceKm.toFixed(fractionDigits)))} km`;
  }

  return {
    formatNumber,
    formatPrice,
    formatDistance,
    formatPriceDifference: (differenceTry) =>
      `${differenceTry < 0 ? '−' : '+'}${formatPrice(Math.abs(differenceTry))}`,
    formatRating: (rating) => ratingFormat.format(rating),
    formatPercent: (ratio) => t('percent', { value: Math.round(ratio * 100) }),
  };
}
