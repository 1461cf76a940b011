import type { Dish } from '../dish';
import { bulgur } from '../foods/bulgur';
import { chickpea } from '../foods/chickpea';
import { cucumberChunk } from '../foods/cucumber-chunk';
import { lemonWedge } from '../foods/lemon';
import { choppedMint, mint } from '../foods/mint';
import { oliveOil } from '../foods/olive-oil';
import { softCheeseCrumb } from '../foods/soft-cheese-crumb';
import { cherryTomatoHalf } from '../foods/tomato';
import { pool } from '../layers/masses';
import { heap, place, scatter, slump } from '../layers/pieces';
import { sauce } from '../layers/sauces';
import { disc, inset, oval, within } from '../layout/regions';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import { polar, type Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [512, 508];
const vessel = bowl(center, 425, 'cream');
const salad = within(oval([625, 370], [330, 185], 38), inset(vessel.inside, 40));
const chickpeas = within(oval([370, 625], [240, 165], 42), inset(vessel.inside, 54));

export default {
  ground: 'lilac',
  cloth: linen([900, 820], 34, { stripe: 'plum' }),
  vessel,
  food: {
    grain: [
      pool(sauce(0xc9a462, 0xc09a58, { gloss: 0.2 }), vessel.inside, {
        level: 60,
        dome: 22,
        lumps: 6,
      }),
      scatter(bulgur, disc(center, 368), 5600, { tumble: 0.6, sink: 3, contact: 0.4 }),
      scatter(choppedMint, disc(center, 350), 110),
    ],
    toppings: [
      heap(cucumberChunk, inset(salad, 30), [44, 10], { tumble: 0.3, sink: 4, settle: 20 }),
      slump(salad, 85, 0.8),
      place(
        cherryTomatoHalf,
        [
          [440, 235],
          [555, 215],
          [500, 345],
          [665, 290],
          [610, 400],
          [775, 375],
          [700, 500],
          [810, 545],
        ],
        { tumble: 0.18, follow: 0, z: 136 },
      ),
      place(
        cherryTomatoHalf,
        [
          [575, 300],
          [790, 460],
        ],
        { lean: [2.8, 0], follow: 0, z: 150 },
      ),
      heap(chickpea, chickpeas, [68, 24], { tumble: 1.5, settle: 28 }),
      place(lemonWedge, [[690, 755]], {
        turn: -38,
        sink: 10,
        tumble: 0.1,
        lean: [-0.25, -0.25],
        follow: 0,
      }),
      slump(vessel.inside, 115, 0.4),
    ],
    garnish: [
      // The cumin seeds are left out: they would be taken for insects.
      scatter(softCheeseCrumb(42, 66), oval([465, 520], [215, 52], 42), 12, {
        evenness: 14,
        sink: 6,
      }),
      scatter(softCheeseCrumb(12, 34), oval([480, 540], [270, 140], 42), 46, {
        tumble: 0.6,
        settle: 4,
      }),
      ...[165, 270, 50].map((turn) => place(mint, [polar([300, 325], 42, turn)], { turn })),
      scatter(choppedMint, disc(center, 310), 70, { tumble: 0.5 }),
    ],
  },
  props: [
    sideDish([85, 925], 120, 'cream', (middle, inside) => [
      pool(oliveOil, inside, { level: 46, lumps: 0.4 }),
      scatter(choppedMint, inset(middle, 10), 22),
    ]),
  ],
} satisfies Dish;
