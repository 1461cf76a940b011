import type { Dish } from '../dish';
import { pearlBarley } from '../foods/barley';
import { blackPepper } from '../foods/black-pepper';
import { finishingOil } from '../foods/finishing-oil';
import { goatCheese } from '../foods/goat-cheese';
import { lemonWedge, lemonZest } from '../foods/lemon';
import { choppedParsley, parsley } from '../foods/parsley';
import { pea } from '../foods/pea';
import { mound } from '../layers/masses';
import { droplet } from '../layers/oil';
import { place, resized, scatter, tinted } from '../layers/pieces';
import { coat, sauce, tideLine } from '../layers/sauces';
import { disc, inset, ragged } from '../layout/regions';
import { spoon } from '../props/cutlery';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import type { Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [505, 512];
const vessel = bowl(center, 440, 'slate', { height: 78, well: 0.55 });
const risotto = ragged(disc(center, 358), 14, 130);
const peaCream = sauce(0xacb848, 0x749830, { texture: 0.25 });

export default {
  ground: 'lilac',
  cloth: linen([930, 250], -24, { stripe: 'plum' }),
  vessel,
  food: {
    risotto: [
      mound(peaCream, risotto, { thickness: 8, dome: 72, lumps: 18, lumpSize: 130 }),
      scatter(tinted(pearlBarley, 0xfcf4cc), inset(risotto, 14), 1400, {
        tumble: 0.5,
        sink: 5,
        contact: 0.4,
        evenness: 3,
      }),
      coat(peaCream, inset(risotto, -10), { level: -0.6, film: 0.4 }),
      scatter(tinted(pea, 0xe8ecc0), inset(risotto, 30), 135, {
        evenness: 2,
        focus: 0.62,
        sink: 10,
        contact: 0.4,
      }),
      coat(peaCream, risotto, { level: -1, film: 0 }),
      tideLine(0xb8b850, vessel.inside),
    ],
    garnish: [
      scatter(droplet(finishingOil, 10, 30), disc(center, 300), 24),
      scatter(tinted(resized(goatCheese, 1.5), 0xfffaec), disc(center, 215), 20, {
        evenness: 4,
        tumble: 0.5,
        sink: 2,
        focus: 0.7,
      }),
      scatter(resized(goatCheese, 0.5), disc(center, 240), 50, { tumble: 0.5 }),
      scatter(parsley, disc(center, 170), 4, { evenness: 8 }),
      scatter(lemonZest, disc(center, 250), 60),
      scatter(choppedParsley, disc(center, 300), 50),
      scatter(blackPepper, disc(center, 280), 130),
    ],
  },
  props: [
    sideDish([100, 925], 128, 'white', (middle) => [
      place(resized(lemonWedge, 0.9), [middle.center], { turn: 215, tumble: 0.05, follow: 0 }),
    ]),
    spoon([935, 830], 140),
  ],
} satisfies Dish;
