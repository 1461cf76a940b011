import { dice } from '../cuts/dice';
import type { Flesh } from '../cuts/flesh';
import { strip } from '../cuts/strip';

const CARROT: Flesh = { colors: [0xe8701a, 0xf28e2a] };

export const dicedCarrot = dice(CARROT, 34);
export const gratedCarrot = strip(CARROT, [95, 10, 6], 0.35);
