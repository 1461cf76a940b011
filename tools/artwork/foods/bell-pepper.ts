import { chunk } from '../cuts/chunk';
import type { Flesh } from '../cuts/flesh';
import { strip } from '../cuts/strip';

const PEPPER: Flesh = { colors: [0xd23a16, 0xe45a22], skin: 0xb81a0c, gloss: 0.9, roast: 0.25 };

export const pepperStrip = strip(PEPPER, [140, 24, 16], 0.35);
export const dicedPepper = chunk(PEPPER, [36, 32, 16]);
