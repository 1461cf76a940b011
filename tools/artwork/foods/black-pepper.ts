import { flake } from '../cuts/flake';

export const blackPepper = flake(0x1e1612, 0x54392a, 1.8, 5.6);
