import { chunk } from '../cuts/chunk';
import type { Dish } from '../dish';
import { smashedAvocado } from '../foods/avocado';
import { avocadoHalf } from '../foods/avocado-half';
import { breadcrumb, breadSlice, toast } from '../foods/bread';
import { chiliFlake } from '../foods/chili';
import { lemonWedge } from '../foods/lemon';
import { choppedMint, mint } from '../foods/mint';
import { pumpkinSeed } from '../foods/pumpkin-seed';
import { whiteBean } from '../foods/white-bean';
import { mound } from '../layers/masses';
import { place, resized, scatter } from '../layers/pieces';
import { coat } from '../layers/sauces';
import { disc, inset, ragged, without } from '../layout/regions';
import { linen } from '../props/linen';
import type { Point } from '../renderer/math';
import { plate } from '../vessels/plate';

const upper = breadSlice([470, 345], [318, 158], -17);
const lower = breadSlice([525, 668], [312, 156], -14);
const slices = [upper, lower];
const lemon: Point = [850, 450];
const avocadoLump = chunk(
  { colors: [0xe2de84, 0xb0c050], skin: 0x5c8828, gloss: 0.4 },
  [54, 44, 32],
);

export default {
  ground: 'terracotta',
  cloth: linen([110, 860], -40, { stripe: 'slate' }),
  vessel: plate([500, 500], 445, 'cream'),
  food: {
    toast: slices.flatMap((slice) => [
      toast(slice),
      mound(smashedAvocado, ragged(inset(slice, 32), 18, 62), { lumps: 0, dome: 16 }),
    ]),
    lumps: slices.flatMap((slice) => [
      scatter(avocadoLump, inset(slice, 70), 17, {
        evenness: 8,
        sink: 13,
        tumble: 0.6,
        contact: 0.5,
      }),

      scatter(whiteBean, inset(slice, 62), 15, { evenness: 4, sink: 13, settle: 10 }),
      coat(smashedAvocado, inset(slice, 48), { level: 0.3, film: 0.08 }),
    ]),
    lemon: [
      place(resized(lemonWedge, 0.92), [lemon], {
        turn: -100,
        tumble: 0.05,
        lean: [-0.35, 0],
        follow: 0,
        contact: 0.97,
      }),
    ],
    garnish: [
      ...slices.flatMap((slice) => [
        scatter(choppedMint, inset(slice, 50), 26),
        scatter(pumpkinSeed, inset(slice, 56), 18, { evenness: 3, settle: 4 }),
        scatter(mint, inset(slice, 96), 3, { evenness: 10, sink: -5 }),
        scatter(chiliFlake, inset(slice, 50), 64),
      ]),
      scatter(
        breadcrumb,
        without(disc([500, 500], 385), inset(upper, -22), inset(lower, -22), disc(lemon, 110)),
        34,
      ),
    ],
  },
  props: [place(avocadoHalf, [[925, 925]], { turn: -42, tumble: 0, follow: 0, sink: 8 })],
} satisfies Dish;
