import bakery from './bakery.json';
import cans from './cans.json';
import chilled from './chilled.json';
import condiments from './condiments.json';
import frozen from './frozen.json';
import grains from './grains.json';
import nuts from './nuts.json';
import produce from './produce.json';
import spices from './spices.json';
import tap from './tap.json';

export const ingredients = [
  ...produce,
  ...bakery,
  ...grains,
  ...cans,
  ...nuts,
  ...condiments,
  ...spices,
  ...chilled,
  ...frozen,
  ...tap,
];
