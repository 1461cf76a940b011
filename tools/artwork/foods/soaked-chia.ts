import type { Paint } from '../layers/masses';
import { smoothstep } from '../renderer/math';
import { cells, noise2 } from '../renderer/noise';
import { mix, stain } from '../renderer/surface';

/** The same paint with chia swollen in it. A `share` of 1 is a pudding, and 0.1 a few specks. */
export function withChia(paint: Paint, share: number): Paint {
  return (x, y, surface, depth) => {
    paint(x, y, surface, depth);
    const { distance, id } = cells(x + 2.5 * noise2(x, y, 14), y + 2.5 * noise2(x, y, 14, 3), 14);
    if (id > share) return;
    const nearTop = id / share;
    const gel = smoothstep(0.58, 0.1, distance);
    stain(surface, 0xd8d0c4, 0.7 * gel * nearTop);
    mix(surface, 0x3a3028, (0.3 + 0.7 * nearTop) * smoothstep(0.27, 0.16, distance));
    surface.bump += 1.1 * gel * nearTop;
  };
}
