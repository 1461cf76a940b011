import { dice } from '../cuts/dice';
import type { Paint } from '../layers/masses';
import { abs, max, shoulder, sin, smoothMax, smoothstep } from '../renderer/math';
import { fractal2, noise2, noise3 } from '../renderer/noise';
import type { Random } from '../renderer/random';
import { ellipsoid } from '../renderer/shapes';
import type { Piece } from '../renderer/solids';
import { material, mix } from '../renderer/surface';

export function avocadoSlice(random: Random): Piece {
  const length = random(100, 116);
  const seed = random(0, 99);
  const width = 68;
  const outer = (x: number, y: number) => ellipsoid(x, y + 26, 0.1, length, width, width);
  return {
    half: [length + 2, 46, 14],
    shape: (x, y, z) =>
      smoothMax(
        smoothMax(
          outer(x, y) + z * z * 0.02,
          -ellipsoid(x + 6, y + 50, 0.1, length * 1.04, 43, 43),
          7,
        ),
        max(abs(z) - 9 - y * 0.07, -y - 40),
        3.5,
      ),
    grain: (x, y, z) => 0.16 * noise2(x, y * 0.25, 7, seed) + 0.06 * noise3(x, y, z, 3),
    paint(x, y, z, surface) {
      const depth = -outer(x, y) + 2.5 * fractal2(x, y, 22, seed);
      material(surface, 0xeae08c, 0.45, 0.3, 0.55);
      mix(surface, 0xbcc858, smoothstep(32, 9, depth));
      mix(surface, 0x7c9e32, smoothstep(16, 3, depth));
      mix(surface, 0x47701e, smoothstep(4, 0, depth) * 0.7);
    },
  };
}

export const dicedAvocado = dice({ colors: [0xdcdc7c, 0xb0c050], skin: 0x6c942c, gloss: 0.4 }, 46);

/** Fork-smashed, with the marks of the tines here and there. */
export const smashedAvocado: Paint = (x, y, surface, depth) => {
  const lump = fractal2(x + 9 * noise2(x, y, 25), y, 64);
  const tines =
    sin((y + 0.3 * x + 22 * noise2(x, y, 130)) / 2.8) * smoothstep(0, 0.5, noise2(x, y, 90, 5));
  surface.height += shoulder(depth, 16) * (8 * lump + 1.8 * tines) + 0.3 * fractal2(x, y, 9);
  material(surface, 0xb2bb50, 0.55, 0.22, 0.6);
  mix(surface, 0xdeda84, smoothstep(-0.1, 0.7, lump));
  mix(surface, 0x6c8c2c, 0.8 * smoothstep(0.15, 0.7, fractal2(x, y, 24, 8)));
};
