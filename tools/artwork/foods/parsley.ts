import { flake } from '../cuts/flake';
import { lobedLeaf } from '../cuts/leaves';

export const parsley = lobedLeaf(0x2c581c, 0x5c8c30, 86);
export const choppedParsley = flake(0x2c581c, 0x6a9632, 6, 20);
