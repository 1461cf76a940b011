import { flake } from '../cuts/flake';
import { lobedLeaf } from '../cuts/leaves';

export const cilantro = lobedLeaf(0x3c7026, 0x74a23a, 86);
export const choppedCilantro = flake(0x356622, 0x74a23a, 6, 20);
