/** Returns a Google Maps style in the app's colors, without business and transit markers. */
export function createMapStyle(colors) {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  ];
}
