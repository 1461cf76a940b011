import type { Vessel } from '../dish';
import type { Point } from '../renderer/math';
import { bowl } from './bowl';
import type { GlazeName } from './glazes';

export function plate(at: Point, radius: number, glaze: GlazeName): Vessel {
  return bowl(at, radius, glaze, { height: 58, well: 0.78 });
}
