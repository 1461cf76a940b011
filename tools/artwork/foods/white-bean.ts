import { bean } from '../cuts/bean';

export const whiteBean = bean({ colors: [0xf6e8c8, 0xe2c694], gloss: 0.55 }, 57, 31, {
  eye: 0xb88c50,
});
