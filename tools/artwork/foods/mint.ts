import { flake } from '../cuts/flake';
import { ovalLeaf } from '../cuts/leaves';

export const mint = ovalLeaf(0x3e6c26, 0x6c9638, 104, { width: 0.6, gloss: 0.25, teeth: 0.13 });
export const choppedMint = flake(0x356a26, 0x6aa03e, 7, 22);
