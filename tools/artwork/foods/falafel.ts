import type { Solid } from '../layers/pieces';
import { abs, hypot, max, smoothMax, smoothstep } from '../renderer/math';
import { fractal3, noise2, noise3 } from '../renderer/noise';
import { material, mix } from '../renderer/surface';

/** A thick patty with a gritty crust. A `broken` one has lost its top and shows its green crumb. */
function patty(broken: boolean): Solid {
  return (random) => {
    const r = random(66, 73);
    const seed = random(0, 99);
    const crust = (x: number, y: number, z: number) =>
      smoothMax(hypot(x, y) - r, abs(z) - 36 + (x * x + y * y) * 0.0012, 30) +
      2.6 * noise3(x, y, z, 50, seed);
    return {
      half: [r + 6, r + 6, 42],
      shape(x, y, z) {
        const whole = crust(x, y, z);
        const body = broken ? max(whole, z - 10 + 4 * noise2(x, y, 26, seed)) : whole;
        return 0.7 * (body + 1.1 * noise3(x, y, z, 11, seed));
      },
      grain: (x, y, z) => 0.45 * noise3(x, y, z, 4.5, seed),
      paint(x, y, z, surface) {
        const baked = smoothstep(-13, -5, crust(x, y, z));
        const heat =
          0.25 +
          0.5 * smoothstep(18, 33, abs(z)) +
          0.35 * fractal3(x, y, z, 40, seed) -
          0.16 * noise3(x, y, z, 11, seed);
        material(surface, 0x8ca43c, 0.3, 0.35, 0.4);
        mix(surface, 0xd8a440, baked);
        mix(surface, 0x94501a, baked * smoothstep(0.25, 0.95, broken ? heat + 0.35 : heat));
        mix(
          surface,
          0xecd488,
          (0.9 - 0.68 * baked) * smoothstep(0.35, 0.65, noise3(x, y, z, 7, seed + 1)),
        );
        mix(
          surface,
          0x3c601c,
          0.85 * smoothstep(0.42 + 0.1 * baked, 0.65, noise3(x, y, z, 9, seed + 2)),
        );
      },
    };
  };
}

export const falafel = patty(false);
export const brokenFalafel = patty(true);
