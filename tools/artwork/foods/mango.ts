import { chunk } from '../cuts/chunk';
import { dice } from '../cuts/dice';
import { fleshPainter, type Flesh } from '../cuts/flesh';
import { mixture, type Solid } from '../layers/pieces';
import { abs, max, min, smoothMax, smoothMin, smoothstep } from '../renderer/math';
import { noise3 } from '../renderer/noise';
import { ellipsoid } from '../renderer/shapes';
import { mix } from '../renderer/surface';

const MANGO: Flesh = { colors: [0xffc824, 0xfca410], gloss: 0.9, glow: 0.95 };

export const mangoCube = mixture([dice(MANGO, 58), 1], [chunk(MANGO, [64, 54, 42]), 1]);

/** One cheek, scored and pushed inside out so that its cubes stand apart. */
export const mangoCheek: Solid = (random) => {
  const paint = fleshPainter(MANGO, random);
  const pitch = 60;
  const body = (x: number, y: number, z: number) =>
    ellipsoid(x, y * (1 + x * 0.0007), z + 36, 182, 132, 84);
  const toScore = (across: number, z: number) => {
    const splayed = (across * 260) / (z + 260) / pitch + 0.5;
    return abs(splayed - Math.round(splayed)) * pitch;
  };
  return {
    half: [186, 140, 50],
    shape(x, y, z) {
      const gaps = min(
        z + 8,
        body(x, y, z) + 34,
        0.14 * (z + 18) - smoothMin(toScore(x, z), toScore(y, z), 3),
      );
      return 0.85 * smoothMax(max(body(x, y, z), -z - 40), gaps, 4);
    },
    grain: (x, y, z) => 0.2 * noise3(x * 0.3, y, z, 7),
    paint(x, y, z, surface) {
      const peel = smoothstep(-10, -14, z) * smoothstep(-6, -3, body(x, y, z));
      paint(x, y, z, surface);
      mix(surface, 0xd03c1c, peel);
      mix(surface, 0x7c9428, peel * smoothstep(-40, 140, x));
    },
  };
};
