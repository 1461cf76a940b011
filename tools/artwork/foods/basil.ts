import { ovalLeaf } from '../cuts/leaves';

export const basil = ovalLeaf(0x34681e, 0x5a9230, 130, { width: 0.62, gloss: 0.6 });
