import type { Paint } from '../layers/masses';
import { smoothstep } from '../renderer/math';
import { cells, noise2 } from '../renderer/noise';
import { mix, stain } from '../renderer/surface';

/** The same paint with chia swollen in it. A `share` of 1 is a pudding, and 0.1 a few specks. */
export function withChia(paint: Paint, share: number): Paint {
  return (x, y, surface, depth) => {
    paint(x, y, surface, depth);
    const { distance, id } = cells(x + 1.4 * noise2(x, y, 16), y + 1.4 * noise2(x, y, 16, 3), 12);
    if (id > share) return;
    const nearTop = id / share;
    const gel = smoothstep(0.6, 0.1, distance);
    stain(surface, 0xdcccb0, 0.8 * gel);
    mix(surface, 0x54463a, (0.3 + 0.62 * nearTop) * smoothstep(0.3, 0.17, distance));
    surface.bump += 1.9 * gel * nearTop;
  };
}
