import type { Paint } from '../layers/masses';
import type { Solid } from '../layers/pieces';
import { abs, atan2, bell, clamp, hypot, smoothMax, smoothstep } from '../renderer/math';
import { noise2, noise3 } from '../renderer/noise';
import { ellipsoid } from '../renderer/shapes';
import { material, mix, stain } from '../renderer/surface';

/** A hulled piece with its two cut faces up and its tip toward +x. Turn it over to show the seeds. */
export const strawberryQuarter: Solid = (random) => {
  const a = random(58, 70);
  const r = a * random(0.7, 0.8);
  const seed = random(0, 99);
  const girth = (x: number) => 1 - 0.3 * clamp(x / a, -1, 1) - 0.08 * bell(x / a - 0.7, 0.4);
  const skin = (x: number, y: number, z: number) =>
    smoothMax(
      ellipsoid(x, y / girth(x), (z - r / 2) / girth(x), a, r, r) + 1.5 * noise3(x, y, z, 50, seed),
      13 - hypot(x + a + 4, y * 0.7),
      12,
    );
  const cut = (y: number, z: number) => z - r / 2 + 0.2 * abs(y);
  function toSeed(x: number, y: number, z: number) {
    const row = Math.round(x / 12);
    const around = atan2(y, r / 2 - z) * 2.7 + row * 0.5 + 0.15 * noise2(row, 0, 1, seed);
    return hypot(
      (x - row * 12) * 0.62,
      ((around - Math.round(around)) * hypot(y, r / 2 - z)) / 2.7,
    );
  }
  const fibers = (x: number, y: number) =>
    noise2(x - abs(y) * 0.7 * (0.4 + x / a), y * 0.12, 9, seed);
  return {
    half: [a + 3, r * 1.1 + 3, r * 0.6 + 3],
    shape: (x, y, z) => 0.8 * smoothMax(skin(x, y, z), cut(y, z), 3),
    grain: (x, y, z) =>
      cut(y, z) > -1.5
        ? 0.12 * fibers(x, y) + 0.3 * noise2(x, y, 14, seed)
        : 1.3 * bell(toSeed(x, y, z), 4.2),
    paint(x, y, z, surface) {
      material(surface, 0xd41a1c, 0.8, 0.13, 0.7);
      if (cut(y, z) < -1.5) {
        mix(surface, 0xa80c14, 0.3 + 0.3 * (x / a) + 0.6 * bell(toSeed(x, y, z), 4));
        mix(surface, 0xf0c458, smoothstep(2, 1.2, toSeed(x, y, z)));
        return;
      }
      const depth = -skin(x, y, z);
      const heart = hypot((x + a * 0.25) / (a * 0.78), y / (r * 0.3 * girth(x)));
      surface.gloss = 0.45;
      mix(surface, 0xf2543e, smoothstep(2, 22, depth));
      mix(surface, 0xfcc0a8, 0.5 * smoothstep(0.1, 0.8, fibers(x, y)) * smoothstep(3, 20, depth));
      mix(surface, 0xfde2d0, 0.85 * smoothstep(1.5, 0.85, heart + 0.12 * fibers(x, y)));
      mix(surface, 0xf4786a, 0.8 * smoothstep(0.75, 0.3, heart));
    },
  };
};

export const strawberryJuice: Paint = (_x, _y, surface, depth) => {
  stain(surface, 0xf04850, 0.45 + 0.5 * smoothstep(0, 22, depth));
  surface.gloss = 0.9;
};
