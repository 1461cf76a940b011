import { together, type Layer } from '../dish';
import { disc, type Region } from '../layout/regions';
import type { Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';
import type { GlazeName } from '../vessels/glazes';

/** A pinch bowl with a rim 66 high. `contents` is given its flat middle and all of its inside. */
export function sideDish(
  at: Point,
  radius: number,
  glaze: GlazeName,
  contents: (middle: Region, inside: Region) => Layer[],
): Layer {
  const { draw, inside } = bowl(at, radius, glaze, { height: 66, lip: 6 });
  return together(draw, ...contents(disc(at, radius * 0.64), inside));
}
