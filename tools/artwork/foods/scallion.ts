import { ring } from '../cuts/ring';
import { mixture } from '../layers/pieces';

export const scallion = mixture(
  [ring(0x4c8a28, 0xc8d884, 26, 4.6), 3],
  [ring(0xa4c05c, 0xc8d884, 26, 4.6), 2],
);
