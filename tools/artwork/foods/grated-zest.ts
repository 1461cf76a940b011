// Fine flecks, since curled shreds lying on fruit look like worms.
import { flake } from '../cuts/flake';

export const gratedLemon = flake(0xf2c418, 0xf8d840, 4, 11);
export const gratedLime = flake(0x5c9820, 0x94c038, 3, 9);
