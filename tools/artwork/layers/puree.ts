import { atan2, hypot, sin, smoothstep, type Point } from '../renderer/math';
import { noise2 } from '../renderer/noise';
import { shade } from '../renderer/surface';
import type { Paint } from './masses';

/** A blended soup, thick enough to hold the rings that the ladle left around `center`. */
export function puree(paint: Paint, center: Point): Paint {
  return (x, y, surface, depth) => {
    const dx = x - center[0];
    const dy = y - center[1];
    const fromMiddle = hypot(dx, dy);
    const ring = sin(fromMiddle / 13 + atan2(dy, dx) + 2 * noise2(x, y, 260));
    const strength = smoothstep(20, 110, fromMiddle) * smoothstep(-0.7, 0.6, noise2(x, y, 220, 4));
    paint(x, y, surface, depth);
    shade(surface, 1 + 0.07 * noise2(x, y, 4) - 0.3 * smoothstep(0.72, 0.95, noise2(x, y, 5, 2)));
    surface.height += 4.2 * ring * strength;
  };
}
