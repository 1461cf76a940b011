import { supportHeight } from '../layers/masses';
import type { Food, Solid } from '../layers/pieces';
import { disc } from '../layout/regions';
import { abs, bell, hypot, lerp, smoothMax, smoothstep } from '../renderer/math';
import { fractal2, noise2, noise3 } from '../renderer/noise';
import { ellipsoid } from '../renderer/shapes';
import { sheet } from '../renderer/sheets';
import { material, mix, stain } from '../renderer/surface';

/** An egg poached in a well of sauce, which laps over the white and stains it orange (never pink). */
export const eggInSauce: Food = (random) => ({
  lay(scene, at, { turn = random(0, 360) }) {
    const level = supportHeight(scene, disc(at, 90), 0.5) - 3;
    const seed = random(0, 99);
    const r = random(106, 118);
    const yolkRadius = random(43, 48);
    const yolkX = random(-24, 24);
    const yolkY = random(-16, 16);
    sheet(
      scene,
      at,
      r * 1.6,
      (x, y, surface, under, pixel) => {
        const d =
          r - hypot(x * 0.9, y * 1.08) + 17 * noise2(x, y, 120, seed) + 5 * noise2(x, y, 40, seed);
        if (d < 0) return false;
        const t =
          abs(hypot(x - yolkX, (y - yolkY) * 1.05) + 1.5 * noise2(x, y, 46, seed)) / yolkRadius;
        const thickWhite = smoothstep(1.85, 1.55, t + 0.25 * noise2(x, y, 70, seed + 6));
        const top =
          level +
          4 * smoothstep(0, 40, d) +
          1.5 * noise2(x, y, 44, seed) +
          0.35 * noise2(x, y, 15, seed) +
          3 * thickWhite +
          smoothMax(0, 18 * (1 - t ** 2.6), 6);
        scene.read(pixel, surface);
        surface.height = scene.height[pixel] = lerp(under, top, smoothstep(0, 20, d)); // digs the well
        const cover = d + 9 * fractal2(x, y, 30, seed + 4) - 0.5 * (under - level);
        mix(surface, 0xe8761c, smoothstep(0, 7, cover));
        mix(surface, 0xf5c070, smoothstep(5, 11, cover));
        mix(surface, 0xf7f3e8, smoothstep(7, 24 + 14 * noise2(x, y, 70, seed + 9), cover));
        stain(
          surface,
          0xfae6b8,
          0.5 * smoothstep(0.1, 0.8, fractal2(x, y, 60, seed + 2)) + 0.8 * bell(t - 1, 0.2),
        );
        stain(
          surface,
          0xf6bc48,
          smoothstep(0.25, 0.7, noise2(x, y, 60, seed + 3)) * smoothstep(62, 20, d) * 0.8,
        );
        mix(surface, 0xfab81e, smoothstep(1.06, 0.92, t));
        mix(surface, 0xf28c06, 0.85 * smoothstep(0.98, 0.45, t));
        mix(
          surface,
          0xfbdc9c,
          0.6 * bell(t - 0.92, 0.2) * smoothstep(-0.1, 0.7, fractal2(x, y, 54, seed)),
        );
        surface.gloss = 0.9;
        surface.rough = 0.07;
        surface.glow = 0.9;
        return true;
      },
      turn,
    );
  },
});
/** One soft, folded curd. */
export const scrambledEgg: Solid = (random) => {
  const r = random(16, 34);
  const seed = random(0, 99);
  const fold = (x: number, y: number, z: number) => abs(noise3(x * 0.6, y, z, 26, seed));
  return {
    half: [r * 1.4 + 8, r + 8, r * 0.55 + 8],
    shape: (x, y, z) =>
      0.6 *
      (ellipsoid(x, y, z, r * 1.4, r, r * 0.55) +
        4 * noise3(x, y, z, 30, seed + 1) -
        4 * fold(x, y, z)),
    grain: (x, y, z) => 0.12 * noise3(x, y, z, 6, seed),
    paint(x, y, z, surface) {
      material(surface, 0xf6c640, 0.5, 0.2, 0.9);
      mix(surface, 0xfae490, 0.6 * fold(x, y, z) + 0.4 * noise3(x, y, z, 40, seed));
    },
  };
};
