import { dice } from '../cuts/dice';

export const dicedZucchini = dice({ colors: [0xe8e0a0, 0xc8cc74], skin: 0x33581c }, 50);
