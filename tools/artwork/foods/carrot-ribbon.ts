import type { Solid } from '../layers/pieces';
import { abs, bell, max, sin, smoothMax, TAU } from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { material, mix } from '../renderer/surface';

/** A strip from the peeler, which buckles and twists, with the paler core down its middle. */
export const carrotRibbon: Solid = (random) => {
  const a = random(75, 110);
  const width = random(14, 19);
  const sag = random(25, 60);
  const phase = random(0, TAU);
  const seed = random(0, 99);
  const across = (x: number, y: number) => y + sag * ((x / a) ** 2 - 0.5);
  const twist = (x: number) => sin(x / 42 + phase);
  return {
    half: [a + 1, width + sag / 2 + 2, 24],
    shape: (x, y, z) =>
      0.6 *
      max(
        smoothMax(abs(across(x, y)) - width * (1 - 0.45 * twist(x) ** 2), abs(x) - a, 10),
        abs(z - 10 * sin(x / 22 + seed) - 0.6 * twist(x) * across(x, y)) - 2,
      ),
    paint(x, y, _z, surface) {
      material(surface, 0xee7414, 0.6, 0.18, 0.8);
      mix(
        surface,
        0xfaa034,
        0.55 * bell(across(x, y), width * 0.45) + 0.15 * noise2(x * 0.05, across(x, y), 3, seed),
      );
    },
  };
};
