import { sin, smoothstep, sqrt } from '../renderer/math';
import { noise2 } from '../renderer/noise';
import type { Paint } from './masses';

/** The same paint, in the broad swoops that the back of a spoon leaves in something thick. */
export function swooped(paint: Paint, relief = 9, size = 150): Paint {
  return (x, y, surface, depth) => {
    const stroke = noise2(x * 0.55 + size * 0.3 * noise2(x, y, size * 1.4, 2), y + x * 0.3, size);
    const ridge = (1 - sqrt(stroke * stroke + 0.03)) ** 2;
    paint(x, y, surface, depth);
    surface.height +=
      relief * smoothstep(0, size * 0.4, depth) * (ridge - 0.4 + 0.02 * sin(stroke * 22));
  };
}
