import type { Solid } from '../layers/pieces';
import { abs, bell, hypot, smoothMax, smoothstep } from '../renderer/math';
import { noise2, noise3 } from '../renderer/noise';
import { fleshPainter, type Flesh } from './flesh';

/** A round slice, with any skin around its rim. `stretch` makes it oval, as if cut on the slant. */
export function coin(flesh: Flesh, diameter: number, thickness: number, stretch = 1.08): Solid {
  return (random) => {
    const r = diameter * random(0.43, 0.55);
    const seed = random(0, 99);
    const paint = fleshPainter(flesh, random);
    const toRim = (x: number, y: number) =>
      r - hypot(x / stretch, y) * (1 + 0.045 * noise2(x, y, r * 1.3, seed));
    return {
      half: [r * stretch * 1.06 + 1, r * 1.06 + 1, thickness / 2 + 1],
      shape: (x, y, z) => smoothMax(-toRim(x, y), abs(z) - thickness / 2, 2.5),
      grain: (x, y, z) => 0.15 * noise3(x, y, z, 6, seed),
      paint: (x, y, z, surface) =>
        paint(x, y, z, surface, smoothstep(4.5, 2.5, toRim(x, y)), bell(toRim(x, y), r * 0.3)),
    };
  };
}
