import type { Dish } from '../dish';
import { pearlBarley } from '../foods/barley';
import { blackPepper } from '../foods/black-pepper';
import { finishingOil } from '../foods/finishing-oil';
import { goatCheese } from '../foods/goat-cheese';
import { lemonWedge, lemonZest } from '../foods/lemon';
import { choppedParsley, parsley } from '../foods/parsley';
import { pea } from '../foods/pea';
import { drizzle } from '../layers/drizzles';
import { mound } from '../layers/masses';
import { place, resized, scatter, tinted } from '../layers/pieces';
import { coat, sauce, tideLine } from '../layers/sauces';
import { spiral } from '../layout/paths';
import { disc, inset, ragged } from '../layout/regions';
import { spoon } from '../props/cutlery';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import type { Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [505, 512];
const vessel = bowl(center, 440, 'sand', { height: 78, well: 0.55 });
const risotto = ragged(disc(center, 358), 14, 130);
const peaCream = sauce(0xb4b850, 0x8ca43c, { texture: 0.25 });

export default {
  ground: 'denim',
  cloth: linen([930, 250], -24, { stripe: 'mustard' }),
  vessel,
  food: {
    risotto: [
      mound(peaCream, risotto, { thickness: 8, dome: 52, lumps: 13, lumpSize: 130 }),
      scatter(tinted(pearlBarley, 0xfcf4cc), inset(risotto, 14), 1250, {
        tumble: 0.5,
        sink: 7,
        contact: 0.35,
        evenness: 3,
      }),
      coat(peaCream, inset(risotto, -10), { level: 0, film: 0.36 }),
      scatter(tinted(pea, 0xe8ecc0), inset(risotto, 30), 96, {
        evenness: 2,
        sink: 13,
        contact: 0.4,
      }),
      coat(peaCream, risotto, { level: -1, film: 0 }),
      tideLine(0xb8b850, vessel.inside),
    ],
    garnish: [
      drizzle(finishingOil, spiral(center, [130, 285], 40, 520), 13),
      scatter(resized(goatCheese, 1.8), disc(center, 235), 15, {
        evenness: 10,
        tumble: 0.5,
        sink: 5,
        focus: 0.7,
      }),
      scatter(resized(goatCheese, 0.5), disc(center, 230), 26, { tumble: 0.5 }),
      scatter(parsley, disc(center, 50), 3, { evenness: 8 }),
      scatter(lemonZest, disc(center, 250), 60),
      scatter(choppedParsley, disc(center, 300), 50),
      scatter(blackPepper, disc(center, 280), 130),
    ],
  },
  props: [
    sideDish([90, 935], 128, 'white', (middle) => [
      place(resized(lemonWedge, 0.9), [middle.center], { turn: 215, tumble: 0.05, follow: 0 }),
    ]),
    spoon([935, 830], 140),
  ],
} satisfies Dish;
