import { flake } from '../cuts/flake';

export const gratedCucumber = flake(0xb4d078, 0x7ca844, 10, 26);
