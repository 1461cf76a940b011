import { dice } from '../cuts/dice';

export const friedPotato = dice({ colors: [0xfcd884, 0xf2b850], skin: 0xc0802e, roast: 0.64 }, 40);
