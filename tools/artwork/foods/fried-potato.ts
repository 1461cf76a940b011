import { dice } from '../cuts/dice';

export const friedPotato = dice({ colors: [0xf0c068, 0xe09c3c], skin: 0xa0602a, roast: 0.72 }, 40);
