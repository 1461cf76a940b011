import { dust } from '../layers/stains';
import type { Point } from '../renderer/math';

export const cinnamon = (at: Point, reach: number) => dust(0x8e4c18, at, reach, 0.85);
