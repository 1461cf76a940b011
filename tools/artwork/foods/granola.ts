import { mixture, tinted } from '../layers/pieces';
import { oat } from './oat';

/** Oats toasted in maple syrup, some darker than others. */
export const toastedOat = mixture(
  [tinted(oat, 0xfad890), 4],
  [tinted(oat, 0xe8b064), 4],
  [tinted(oat, 0xc8843c), 1],
);
