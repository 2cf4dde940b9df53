// A camera is {lat, lng, scale}, with scale in pixels per degree of latitude. The projection is
// equirectangular around the camera's latitude, which is accurate enough at the size of a country.
const MIN_SCALE = 25;
const MAX_SCALE = 80_000;

function getLngScale({ lat, scale }) {
  return scale * Math.cos((lat * Math.PI) / 180);
}

export function project(camera, size, { lat, lng }) {
  return {
    x: size.width / 2 + (lng - camera.lng) * getLngScale(camera),
    y: size.height / 2 - (lat - camera.lat) * camera.scale,
  };
}

export function unproject(camera, size, { x, y }) {
  return {
    lat: camera.lat - (y - size.height / 2) / camera.scale,
    lng: camera.lng + (x - size.width / 2) / getLngScale(camera),
  };
}

export function fitCamera({ lat, lng, latDelta, lngDelta }, size) {
  const scaleForWidth = size.width / (lngDelta * getLngScale({ lat, scale: 1 }));
  return { lat, lng, scale: Math.min(size.height / latDelta, scaleForWidth) };
}

export function getVisibleRegion(camera, size) {
  const latDelta = size.height / camera.scale;
  return { lat: camera.lat, lng: camera.lng, latDelta, lngDelta: size.width / getLngScale(camera) };
}

export function panCamera(camera, deltaX, deltaY) {
  return {
    lat: camera.lat + deltaY / camera.scale,
    lng: camera.lng - deltaX / getLngScale(camera),
    scale: camera.scale,
  };
}

export function zoomCamera(camera, factor) {
  return { ...camera, scale: Math.min(MAX_SCALE, Math.max(MIN_SCALE, camera.scale * factor)) };
}
