import type { Layer } from '../dish';
import { slab, type Paint } from '../layers/masses';
import { rectangle, without } from '../layout/regions';
import { polar, type Point } from '../renderer/math';
import { breadSlice, toastedCrumb } from './bread';

/** A slice of toast cut across into strips for dipping. The cuts have no crust. */
export function toastStrips(at: Point, halfSize: Point, turn: number): Layer {
  const slice = breadSlice(at, halfSize, turn);
  const cuts = [-0.46, 0, 0.46].map((share) =>
    rectangle(polar(at, share * halfSize[0], turn), [2, slice.reach], turn + share * 10, 1),
  );
  const crumb: Paint = (x, y, surface) => toastedCrumb(x, y, surface, slice.depth(x, y));
  return slab(crumb, without(slice, ...cuts), { thickness: 46, round: 9 });
}
