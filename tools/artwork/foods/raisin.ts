import { crumble } from '../cuts/crumble';

export const raisin = crumble({ colors: [0x4c2420, 0x7c4020], gloss: 0.5, glow: 0.35 }, 19, 26);
