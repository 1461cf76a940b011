import type { Layer } from '../dish';
import { mound, type Paint } from '../layers/masses';
import { sauce } from '../layers/sauces';
import { disc, ragged } from '../layout/regions';
import { atan2, hypot, sin, smoothstep, type Point } from '../renderer/math';
import { noise2 } from '../renderer/noise';

export const yogurt = sauce(0xfcf9f0, 0xf4eddc, { gloss: 0.55 });

/** A spoonful, with the curl that the spoon left in it. */
export function yogurtDollop(at: Point, radius: number): Layer {
  const curled: Paint = (x, y, surface, depth) => {
    const dx = x - at[0];
    const dy = y - at[1];
    const fromMiddle = hypot(dx, dy) / radius;
    const curl = sin(atan2(dy, dx) + fromMiddle * 11 + 1.5 * noise2(x, y, radius));
    yogurt(x, y, surface, depth);
    surface.height +=
      radius * 0.045 * curl * smoothstep(0, 20, depth) * smoothstep(0, 0.25, fromMiddle);
  };
  return mound(curled, ragged(disc(at, radius), radius * 0.14, radius * 1.5), {
    thickness: 16,
    dome: radius * 0.25,
    lumps: 1,
  });
}
