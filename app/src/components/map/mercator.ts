import type { GeoPoint } from '@pindocket/contract';
import { type Point, type Region, within } from '../panZoom/geometry';

const EARTH_RADIUS_M = 6_378_137;
/** Where the square world of map tiles ends. */
const MAX_LATITUDE = 85.051_128;

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const mappedLatitude = (lat: number) => radians(within(lat, [-MAX_LATITUDE, MAX_LATITUDE]));

/** Web Mercator, as fractions of the world's width and height. */
export const project = ({ lat, lng }: GeoPoint): Point => ({
  x: (lng + 180) / 360,
  y: 0.5 - Math.asinh(Math.tan(mappedLatitude(lat))) / (2 * Math.PI),
});

/** How many metres the world's whole width stands for at a latitude. */
export const worldMetresAt = (lat: number): number =>
  2 * Math.PI * EARTH_RADIUS_M * Math.cos(mappedLatitude(lat));

export function squareAround(place: GeoPoint, radiusMetres: number): Region {
  const { x, y } = project(place);
  const radius = radiusMetres / worldMetresAt(place.lat);
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

const NEIGHBOURHOOD_M = 100;
const ROOM_FOR_MARKERS = 0.25;

/** A region that shows all the places, with some ground around them. */
export function regionAround(places: readonly GeoPoint[]): Region {
  const squares = places.map((place) => squareAround(place, NEIGHBOURHOOD_M));
  const x = Math.min(...squares.map((square) => square.x));
  const y = Math.min(...squares.map((square) => square.y));
  const width = Math.max(...squares.map((square) => square.x + square.width)) - x;
  const height = Math.max(...squares.map((square) => square.y + square.height)) - y;
  const margin = Math.max(width, height) * ROOM_FOR_MARKERS;
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function metresBetween(from: GeoPoint, to: GeoPoint): number {
  const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
  const spread = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat));
  const angle = haversine(to.lat - from.lat) + spread * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(angle)));
}

/** The longest of 1, 2, 5, 10, 20… metres that is no longer than this. */
export function roundLength(metres: number): number {
  'worklet';
  const power = 10 ** Math.floor(Math.log10(metres));
  if (metres >= 5 * power) return 5 * power;
  return metres >= 2 * power ? 2 * power : power;
}
