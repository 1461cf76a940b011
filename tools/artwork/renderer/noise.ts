// Smooth noise from about -1 to 1, with features `size` across. Fractal noise adds finer detail.
import { createNoise2D, createNoise3D } from 'simplex-noise';

import { floor, hypot } from './math';
import { seeded } from './random';

const simplex2 = createNoise2D(seeded('2d'));
const simplex3 = createNoise3D(seeded('3d'));
export const noise2 = (x: number, y: number, size: number, seed = 0) =>
  simplex2(x / size + seed * 7.3, y / size - seed * 3.1);
export const noise3 = (x: number, y: number, z: number, size: number, seed = 0) =>
  simplex3(x / size + seed * 7.3, y / size - seed * 3.1, z / size + seed);
export const fractal2 = (x: number, y: number, size: number, seed = 0) =>
  0.6 * noise2(x, y, size, seed) +
  0.3 * noise2(x, y, size / 2.2, seed + 5) +
  0.15 * noise2(x, y, size / 5, seed + 9);
export const fractal3 = (x: number, y: number, z: number, size: number, seed = 0) =>
  0.6 * noise3(x, y, z, size, seed) +
  0.3 * noise3(x, y, z, size / 2.2, seed + 5) +
  0.15 * noise3(x, y, z, size / 5, seed + 9);

const jitter = seeded('cells');
const JITTER = Float32Array.from({ length: 4100 }, () => jitter());
const nearest = { distance: 0.5, id: 0.5 };

/** Cellular noise: distance (in cells) to the nearest point, and its random id. The result object is reused. */
export function cells(x: number, y: number, size: number) {
  x /= size;
  y /= size;
  const cx = floor(x);
  const cy = floor(y);
  nearest.distance = 9;
  for (let j = cy - 1; j <= cy + 1; j++)
    for (let i = cx - 1; i <= cx + 1; i++) {
      const hash = Math.imul(Math.imul(i, 73856093) ^ Math.imul(j, 19349663), 2654435761) >>> 20;
      const d = hypot(i + JITTER[hash]! - x, j + JITTER[hash + 1]! - y);
      if (d < nearest.distance) {
        nearest.distance = d;
        nearest.id = JITTER[hash + 2]!;
      }
    }
  return nearest;
}
