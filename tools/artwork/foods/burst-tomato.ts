import type { Paint } from '../layers/masses';
import type { Solid } from '../layers/pieces';
import { smoothstep } from '../renderer/math';
import { fractal3, noise2, noise3 } from '../renderer/noise';
import { mix } from '../renderer/surface';
import { cherryTomatoHalf } from './tomato';

/** Half a cherry tomato, slumped and blistered by a hot pan. */
export const burstTomato: Solid = (random) => {
  const { half, shape, grain, paint } = cherryTomatoHalf(random);
  const seed = random(0, 99);
  const onSkin = (z: number) => smoothstep(half[2] - 3, half[2] - 9, z);
  return {
    half: [half[0] + 5, half[1] + 5, half[2]],
    shape: (x, y, z) =>
      0.8 * shape(x + 3.5 * noise2(y, z, 44, seed), y + 3.5 * noise2(x, z, 44, seed + 1), z),
    grain: (x, y, z) =>
      (grain?.(x, y, z) ?? 0) + 0.6 * onSkin(z) * noise3(x * 0.35, y, z, 13, seed),
    paint(x, y, z, surface) {
      paint(x, y, z, surface);
      mix(
        surface,
        0x5c1c0a,
        0.75 * onSkin(z) * smoothstep(0.25, 0.75, fractal3(x, y, z, 42, seed)),
      );
    },
  };
};

export const tomatoJuice: Paint = (_x, _y, surface, depth) => {
  mix(surface, 0xe8942c, 0.6);
  mix(surface, 0xb83c14, 0.9 * smoothstep(2, 26, depth));
  surface.gloss = 0.9;
  surface.glow = 0.7;
};
