import { pickByKey } from '../utils/pickByKey';
import { pastelColors } from './colors';

const { blue, green, orange, pink, red, teal, violet, yellow } = pastelColors;

// The artwork that appears side by side most often has a color chosen to suit it.
const COLOR_BY_ARTWORK = {
  beauty: pink,
  cleaning: yellow,
  droplet: blue,
  electrical: orange,
  events: red,
  fire: orange,
  fitness: teal,
  garden: green,
  heating: blue,
  lessons: violet,
  moving: green,
  painting: pink,
  plumbing: blue,
  repair: teal,
  voltage: orange,
};

export function getTileColor(artworkName) {
  return COLOR_BY_ARTWORK[artworkName] ?? pickByKey(Object.values(pastelColors), artworkName);
}
