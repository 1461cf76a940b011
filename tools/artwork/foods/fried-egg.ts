import { supportHeight } from '../layers/masses';
import type { Food } from '../layers/pieces';
import { disc } from '../layout/regions';
import { bell, hypot, shoulder, smoothMax, smoothstep } from '../renderer/math';
import { fractal2, noise2 } from '../renderer/noise';
import { sheet } from '../renderer/sheets';
import { material, mix, stain } from '../renderer/surface';

/** An egg fried under a lid: a lacy golden edge, and a yolk set pale and matte. */
export const friedEgg: Food = (random) => ({
  lay(scene, at, { turn = random(0, 360) }) {
    const level = supportHeight(scene, disc(at, 135), 0.97);
    const seed = random(0, 99);
    const yolkX = random(-20, 20);
    sheet(
      scene,
      at,
      200,
      (x, y, surface) => {
        const depth =
          146 -
          hypot(x * 0.93, y * 1.05) +
          12 * noise2(x, y, 140, seed) +
          4 * fractal2(x, y, 30, seed);
        if (depth < 0) return false;
        const yolk = hypot(x - yolkX, y * 1.03) / (54 + 1.5 * noise2(x, y, 50, seed));
        const lace = smoothstep(17, -2, depth + 15 * fractal2(x, y, 60, seed + 2));
        surface.height =
          level +
          5 * shoulder(depth, 10) +
          1.6 * noise2(x, y, 48, seed) +
          2 * lace * noise2(x, y, 10, seed) +
          5 * smoothstep(1.9, 1.5, yolk + 0.25 * noise2(x, y, 80, seed)) +
          smoothMax(0, 17 * (1 - yolk ** 3), 5);
        material(surface, 0xfbf8ee, 0.55, 0.16, 0.85);
        stain(
          surface,
          0xfae8bc,
          0.5 * smoothstep(0.1, 0.8, fractal2(x, y, 60, seed)) + bell(yolk - 1, 0.2),
        );
        mix(surface, 0xe6ac4c, smoothstep(0, 0.6, lace));
        mix(surface, 0x96501a, smoothstep(0.55, 1.15, lace + 0.3 * noise2(x, y, 8, seed)));
        mix(surface, 0xfcc838, smoothstep(1.05, 0.95, yolk));
        mix(
          surface,
          0xf8ac18,
          smoothstep(0.98, 0.5, yolk) * (0.7 + 0.3 * fractal2(x, y, 30, seed)),
        );
        surface.rough += 0.3 * smoothstep(1.05, 0.95, yolk);
        return true;
      },
      turn,
    );
  },
});
