import { crumble } from '../cuts/crumble';

export const goatCheese = crumble({ colors: [0xfcf8ee, 0xf2e8cc], gloss: 0.15 }, 22, 43);
