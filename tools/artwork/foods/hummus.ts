import type { Layer } from '../dish';
import { mound, type Paint } from '../layers/masses';
import { floatingOil } from '../layers/oil';
import { sauce } from '../layers/sauces';
import { disc, ragged } from '../layout/regions';
import { atan2, hypot, lerp, max, sin, smoothstep, type Point } from '../renderer/math';
import { noise2 } from '../renderer/noise';

const hummus = sauce(0xecd09c, 0xdeb878, { gloss: 0.35, texture: 0.45 });

const goldenOil = floatingOil(0xe8bc40, 0xd49c18);

/** A spoonful pushed round into a furrow, where oil gathers. */
export function hummusSwoop(at: Point, radius: number): Layer {
  const furrowed: Paint = (x, y, surface, depth) => {
    const dx = x - at[0];
    const dy = y - at[1];
    const fromMiddle = hypot(dx, dy) / radius;
    const ridge =
      sin(atan2(dy, dx) + fromMiddle * 15 + 0.9 * noise2(x, y, radius)) *
      smoothstep(0, 45, depth) *
      smoothstep(0, 0.2, fromMiddle);
    const oilLevel = lerp(-0.1, -1.1, smoothstep(0.4, 0.95, fromMiddle));
    hummus(x, y, surface, depth);
    surface.height += 9 * max(ridge, oilLevel);
    if (ridge > oilLevel) return;
    goldenOil(x, y, surface, 9 * (oilLevel - ridge));
    surface.bump = 0;
  };
  return mound(furrowed, ragged(disc(at, radius), 12, radius), {
    thickness: 26,
    dome: 8,
    lumps: 1,
  });
}
