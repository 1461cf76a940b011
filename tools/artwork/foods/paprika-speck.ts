import { flake } from '../cuts/flake';

/** Paprika grain by grain, for white foods that a red dust would turn pink. */
export const paprikaSpeck = flake(0xa02c0c, 0xd0561a, 1.6, 4.2);
