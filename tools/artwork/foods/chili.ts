import { flake } from '../cuts/flake';

export const chiliFlake = flake(0x7c160a, 0xd2421a, 4, 13);
