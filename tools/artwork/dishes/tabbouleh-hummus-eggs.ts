import type { Dish } from '../dish';
import { boiledEggHalf } from '../foods/boiled-egg';
import { bulgur } from '../foods/bulgur';
import { dicedCucumber } from '../foods/cucumber';
import { hummusSwoop } from '../foods/hummus';
import { choppedMint } from '../foods/mint';
import { paprikaSpeck } from '../foods/paprika-speck';
import { choppedParsley } from '../foods/parsley';
import { scallion } from '../foods/scallion';
import { dicedTomato } from '../foods/tomato';
import { bed } from '../layers/bed';
import { mixture, place, resized, scatter, tinted } from '../layers/pieces';
import { disc, inset, oval, ragged, within } from '../layout/regions';
import { fork } from '../props/cutlery';
import { linen } from '../props/linen';
import type { Point } from '../renderer/math';
import { plate } from '../vessels/plate';

const center: Point = [508, 510];
const vessel = plate(center, 448, 'sky');
const swoop: Point = [675, 385];
const tabbouleh = within(ragged(oval([345, 470], [345, 222], 108), 16), disc(center, 385));
const herbs = mixture([resized(choppedParsley, 1.5), 3], [resized(choppedMint, 1.3), 2]);
const fineBulgur = tinted(resized(bulgur, 0.8), 0xfcecc0);
const paprikaPinches: Point[] = [
  [750, 300],
  [790, 400],
  [670, 260],
];
const foldedIn = { evenness: 5, tumble: 1, sink: 10, contact: 0.5 };
const cutSideUp = { tumble: 0.06, follow: 0, z: 82 };

export default {
  ground: 'terracotta',
  cloth: linen([900, 130], -50, { stripe: 'slate' }),
  vessel,
  food: {
    hummus: [hummusSwoop(swoop, 200)],
    tabbouleh: [
      bed(mixture([herbs, 3], [fineBulgur, 2]), tabbouleh, {
        color: 0x38541c,
        count: 3400,
        dome: 42,
      }),
      scatter(resized(dicedCucumber, 0.8), inset(tabbouleh, 20), 40, foldedIn),
      scatter(resized(dicedTomato, 0.9), inset(tabbouleh, 16), 56, foldedIn),
      scatter(mixture([herbs, 1], [fineBulgur, 1]), inset(tabbouleh, -8), 700, { tumble: 0.6 }),
      scatter(scallion, inset(tabbouleh, 30), 12, { evenness: 4 }),
    ],
    eggs: [
      place(boiledEggHalf, [[790, 605]], { ...cutSideUp, turn: -25 }),
      place(boiledEggHalf, [[705, 765]], { ...cutSideUp, turn: 160 }),
      place(boiledEggHalf, [[500, 815]], { ...cutSideUp, turn: 30 }),
      place(boiledEggHalf, [[575, 630]], { ...cutSideUp, turn: -125, z: 92 }),
    ],
    garnish: [
      scatter(paprikaSpeck, oval([645, 705], [215, 95], -35), 330),
      ...paprikaPinches.map((at) => scatter(paprikaSpeck, disc(at, 58), 170, { focus: 0.8 })),
      scatter(choppedParsley, disc([650, 540], 240), 40),
    ],
  },
  props: [fork([75, 840], 52)],
} satisfies Dish;
