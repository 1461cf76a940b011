import type { Dish } from '../dish';
import { dicedCarrot } from '../foods/carrot';
import { greenLentil } from '../foods/lentil';
import { rakedMash } from '../foods/mashed-potato';
import { pea } from '../foods/pea';
import { pool, slab } from '../layers/masses';
import { matte } from '../layers/matte';
import { resized, scatter, tinted } from '../layers/pieces';
import { coat, sauce, tideLine } from '../layers/sauces';
import { inset, oval, ragged, within, without } from '../layout/regions';
import { spoon } from '../props/cutlery';
import { linen } from '../props/linen';
import { frame, type Point } from '../renderer/math';
import { bakingDish } from '../vessels/baking-dish';

const center: Point = [512, 512];
const tilt = -20;
const inDish = frame(center, tilt);
const vessel = bakingDish(center, [455, 350], 'cobalt', { turn: tilt, corner: 290 });
const gravy = sauce(0x7c4016, 0x9c541c, { edge: 0x84380e, texture: 0.5 });
const scooped = ragged(oval(inDish(280, 165), [220, 185], tilt), 26, 130);
const filling = within(scooped, inset(vessel.inside, 42));
const mash = within(ragged(inset(vessel.inside, 32), 18, 100), without(vessel.inside, scooped));

export default {
  ground: 'mustard',
  cloth: linen([170, 190], 52, { stripe: 'navy' }),
  vessel,
  food: {
    filling: [
      pool(gravy, vessel.inside, { level: 64, lumps: 5 }),
      scatter(
        matte(tinted(greenLentil, 0xffe4b4)),
        without(inset(vessel.inside, 28), inset(mash, 16)),
        620,
        {
          tumble: 0.45,
          sink: 1,
          contact: 0.6,
          evenness: 3,
        },
      ),
      coat(gravy, vessel.inside, { level: -1.5, film: 0.2 }),
      scatter(matte(tinted(resized(dicedCarrot, 0.8), 0xf0e8c0)), filling, 19, {
        evenness: 8,
        sink: 9,
        contact: 0.4,
        tumble: 0.5,
      }),
      scatter(tinted(pea, 0xf8ecc8), filling, 24, { evenness: 4, sink: 13, contact: 0.4 }),
      coat(gravy, filling, { level: -1, film: 0.06 }),
      tideLine(0x54240c, vessel.inside),
    ],
    mash: [
      slab(rakedMash(tilt + 62), mash, {
        base: 70,
        thickness: 40,
        round: 30,
        lumps: 13,
        lumpSize: 190,
      }),
    ],
  },
  props: [spoon([690, 920], -30, 'steel')],
} satisfies Dish;
