import type { Vessel } from '../dish';
import { bowl } from './bowl';
import type { GlazeName } from './glazes';
import type { Point } from '../renderer/math';

export function plate(at: Point, radius: number, glaze: GlazeName): Vessel {
  return bowl(at, radius, glaze, { height: 58, well: 0.78 });
}
