import { lerp } from './math';

export type Random = (from?: number, to?: number) => number;

/** random() is 0..1 and random(a, b) is a..b; the same name always gives the same stream. */
export function seeded(name: string): Random {
  let state = 2166136261;
  for (const letter of name) state = Math.imul(state ^ letter.charCodeAt(0), 16777619);
  return (a = 0, b = 1) => {
    state = (state + 0x6d2b79f5) | 0;
    let t = Math.imul(state ^ (state >>> 15), 1 | state);
    t = (t + Math.imul(t ^ (t >>> 7), 61 | t)) ^ t;
    return lerp(a, b, ((t ^ (t >>> 14)) >>> 0) / 4294967296);
  };
}
