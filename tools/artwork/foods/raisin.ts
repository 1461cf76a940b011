import { chunk } from '../cuts/chunk';

export const raisin = chunk({ colors: [0x3c1c1c, 0x64301e], gloss: 0.6, glow: 0.35 }, [28, 18, 14]);
