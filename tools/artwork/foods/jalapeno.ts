import { ring } from '../cuts/ring';

export const jalapenoRing = ring(0x2c5c18, 0xa8c060, 54, 9);
