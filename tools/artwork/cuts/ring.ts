import type { Solid } from '../layers/pieces';
import { abs, hypot, smoothMax, smoothstep } from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { material, mix, type Color } from '../renderer/surface';

/** A hollow slice cut on the slant. */
export function ring(skin: Color, inner: Color, diameter: number, wall: number): Solid {
  return (random) => {
    const r = diameter * random(0.42, 0.58);
    const seed = random(0, 99);
    const stretch = random(1.1, 1.5);
    const radial = (x: number, y: number, z: number) =>
      hypot((x + z * 0.6) / stretch, y) + 0.07 * r * noise2(x, y, r * 1.4, seed) - r;
    return {
      half: [r * stretch * 1.1 + 5, r * 1.1 + 1, 6],
      shape: (x, y, z) =>
        0.8 * smoothMax(abs(radial(x, y, z) + wall / 2) - wall / 2, abs(z) - 4.5, 1.5),
      paint(x, y, z, surface) {
        material(surface, skin, 0.9, 0.15, 0.7);
        mix(surface, inner, smoothstep(-0.8, -wall, radial(x, y, z)));
      },
    };
  };
}
