import { dust } from '../layers/stains';
import type { Point } from '../renderer/math';

export const paprika = (at: Point, reach: number) => dust(0xd0561a, at, reach, 0.55);
