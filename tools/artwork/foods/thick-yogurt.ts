import { mound } from '../layers/masses';
import { swooped } from '../layers/spoon-marks';
import { disc, ragged } from '../layout/regions';
import type { Point } from '../renderer/math';
import { yogurt } from './yogurt';

/** Strained yogurt, stiff enough to keep the marks of the spoon. */
const thickYogurt = swooped(yogurt, 13, 95);

export const heapedYogurt = (at: Point, radius: number) =>
  mound(thickYogurt, ragged(disc(at, radius), 12, radius * 2.4), {
    thickness: 18,
    dome: 14,
    lumps: 0,
  });
