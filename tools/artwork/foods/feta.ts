import { crumble } from '../cuts/crumble';
import type { Flesh } from '../cuts/flesh';

const FETA: Flesh = { colors: [0xfaf4e2, 0xf0dc98] };

export const feta = crumble(FETA, 50, 70);
export const fetaCrumb = crumble(FETA, 10, 38);
