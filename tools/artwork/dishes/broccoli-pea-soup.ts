import type { Dish } from '../dish';
import { blackPepper } from '../foods/black-pepper';
import { broccoli } from '../foods/broccoli';
import { mint } from '../foods/mint';
import { pea } from '../foods/pea';
import { toastedPumpkinSeed } from '../foods/toasted-pumpkin-seed';
import { pool } from '../layers/masses';
import { droplet, floatingOil } from '../layers/oil';
import { heap, place, scatter } from '../layers/pieces';
import { puree } from '../layers/puree';
import { sauce, swirl, tideLine } from '../layers/sauces';
import { disc, without } from '../layout/regions';
import { spoon } from '../props/cutlery';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import type { Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [500, 510];
const vessel = bowl(center, 415, 'cream');
const soup = puree(sauce(0xa2b24c, 0x829a36, { gloss: 0.45, texture: 0.35 }), center);
const oilOnGreen = floatingOil(0xc8bc40, 0xb0a01c);
const seedCrescent = without(disc([535, 530], 280), disc([440, 470], 285));

export default {
  ground: 'berry',
  cloth: linen([70, 800], -32, { stripe: 'sage' }),
  vessel,
  food: {
    soup: [
      pool(soup, vessel.inside, { level: 78, lumps: 1.5, lumpSize: 90 }),
      tideLine(0x74902c, vessel.inside),
      swirl([470, 485], 255, { color: 0xfcf9f0, halo: 0xc4d484, oil: 0xf0e890, twist: 16 }),

      scatter(droplet(oilOnGreen, 7, 36), without(disc(center, 330), disc(center, 110)), 54, {
        evenness: 2,
      }),
    ],
    garnish: [
      scatter(toastedPumpkinSeed, seedCrescent, 96, { evenness: 4, settle: 4, sink: 1 }),
      place(mint, [[700, 590]], { turn: -25 }),
      place(mint, [[650, 660]], { turn: 100 }),
      place(mint, [[628, 580]], { turn: 225 }),
      scatter(blackPepper, disc(center, 290), 110),
    ],
  },
  props: [
    sideDish([925, 105], 122, 'white', (middle) => [heap(pea, middle, [30, 16, 6], { settle: 6 })]),
    place(
      broccoli,
      [
        [72, 130],
        [180, 48],
      ],
      { follow: 0, contact: 0.95 },
    ),
    spoon([930, 790], 118),
  ],
} satisfies Dish;
