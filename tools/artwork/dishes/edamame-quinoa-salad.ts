import type { Dish } from '../dish';
import { gratedCarrot } from '../foods/carrot';
import { cucumberChunk } from '../foods/cucumber-chunk';
import { edamame } from '../foods/edamame';
import { limeWedge } from '../foods/lime';
import { choppedMint, mint } from '../foods/mint';
import { quinoa } from '../foods/quinoa';
import { redCabbage } from '../foods/red-cabbage';
import { scallion } from '../foods/scallion';
import { sesame } from '../foods/sesame';
import { pool } from '../layers/masses';
import { heap, mixture, place, resized, scatter, tinted } from '../layers/pieces';
import { sauce } from '../layers/sauces';
import { disc, inset, oval, within } from '../layout/regions';
import { fork } from '../props/cutlery';
import { linen } from '../props/linen';
import { sideDish } from '../props/side-dish';
import { polar, type Point } from '../renderer/math';
import { bowl } from '../vessels/bowl';

const center: Point = [505, 512];
const vessel = bowl(center, 425, 'forest');
const salad = disc(center, 356);
const dressedQuinoa = tinted(quinoa, 0xfff4d8);
const shreds = mixture([redCabbage, 1], [resized(gratedCarrot, 1.2), 1]);
/** Evenly tossed, the colors cancel out in a thumbnail, so each food also gathers in a drift. */
const drift = (degrees: number, halfSize: Point) =>
  within(oval(polar(center, 195, degrees), halfSize, degrees + 60), inset(salad, 16));
const tossedIn = { evenness: 5, tumble: 0.5, sink: 9, contact: 0.5 };

export default {
  ground: 'blush',
  cloth: linen([110, 150], 48, { stripe: 'sage' }),
  vessel,
  food: {
    quinoa: [
      pool(sauce(0xd4b87c, 0xc8a868, { gloss: 0.2 }), vessel.inside, {
        level: 66,
        dome: 30,
        lumps: 8,
      }),
      scatter(dressedQuinoa, disc(center, 372), 7500, { sink: 3, contact: 0.4 }),
    ],
    vegetables: [
      scatter(shreds, inset(salad, 24), 90, { evenness: 3, tumble: 0.15, contact: 0.5 }),
      scatter(dressedQuinoa, salad, 1500, { sink: 3, contact: 0.4 }),
      scatter(redCabbage, drift(195, [140, 72]), 90, { sink: 2, contact: 0.5 }),
      scatter(resized(gratedCarrot, 1.1), drift(5, [140, 66]), 110, { sink: 1, contact: 0.5 }),
      heap(resized(cucumberChunk, 0.9), drift(100, [140, 80]), [15, 4], { sink: 6 }),
      scatter(resized(cucumberChunk, 0.8), inset(salad, 30), 7, tossedIn),
      heap(edamame, drift(280, [190, 105]), [46, 16], { sink: 5 }),
      scatter(edamame, inset(salad, 14), 40, { ...tossedIn, settle: 6, contact: 0.8 }),
    ],
    garnish: [
      scatter(scallion, inset(salad, 30), 14, { evenness: 3, tumble: 0.5 }),
      ...[20, 140, 255].map((turn) => place(mint, [polar([505, 525], 44, turn)], { turn })),
      scatter(choppedMint, salad, 70),
      scatter(sesame, disc(center, 290), 150),
    ],
  },
  props: [
    sideDish([85, 930], 135, 'cream', () => [
      place(
        resized(limeWedge, 0.9),
        [
          [70, 895],
          [112, 950],
        ],
        { turn: -35, tumble: 0.15, follow: 0 },
      ),
    ]),
    fork([955, 790], 112),
  ],
} satisfies Dish;
