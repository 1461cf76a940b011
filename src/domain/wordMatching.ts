import Fuse from 'fuse.js/basic';

import { fold } from './words';

// A lower cost is a better match.
const WHOLE_WORD = 0;
const PART_OF_WORD = 1;
export const NO_MATCH = Infinity;

const SHORTEST_TYPO = 4;
const SHORTEST_HALF = 3;
/** Fuse's score for about one slip in four letters. */
const ONE_SLIP = 0.26;

/** Spaces, punctuation, symbols and emoji. */
const BETWEEN_WORDS = /[\s!-/:-@[-`{-¿\u2000-\u2bff\ud800-\udfff\ufe0f]+/;

export function wordsOf(text: string): string[] {
  return fold(text).replace(/['‘’]/g, '').split(BETWEEN_WORDS).filter(Boolean);
}

/** The same for a word's singular and plural, and for "chili" and "chilli". */
function stemOf(word: string): string {
  return word
    .replace(/(...)(ies|y)$/, '$1i')
    .replace(/oes?$/, 'o')
    .replace(/(...)s$/, '$1')
    .replace(/ll/g, 'l');
}

function lettersOf(word: string): string {
  return [...word].sort().join('');
}

/**
 * Whether one of Fuse's suggestions is what the typist meant. Fuse matches anywhere inside a word,
 * which takes "salmon" for "almonds", and it counts two letters in the wrong order as two slips.
 */
function isTypoOf(typed: string, word: string, score: number): boolean {
  if (typed[0] !== word[0]) return false;
  if (lettersOf(typed) === lettersOf(word)) return true;
  if (score > ONE_SLIP || word.length > typed.length * 1.4) return false;
  // Three letters of four are too few to tell the start of a longer word by.
  return (
    typed.length > SHORTEST_TYPO || word.length <= typed.length || typed.at(-1) === word.at(-1)
  );
}

/** Matches typed words against the words that a cookbook has. */
export function createWordMatcher(vocabulary: string[]) {
  const stems = new Map(vocabulary.map((word) => [word, stemOf(word)]));
  const knownStems = new Set(stems.values());
  const isKnown = (word: string) => knownStems.has(stemOf(word));
  const fuse = new Fuse(vocabulary, { threshold: 0.5, includeScore: true });

  function stemsMeantBy(typed: string): string[] {
    if (typed.length < SHORTEST_TYPO) return [];
    const close = fuse.search(typed).filter(({ item, score = 1 }) => isTypoOf(typed, item, score));
    return close.filter(({ score }) => score === close[0]?.score).map(({ item }) => stemOf(item));
  }

  function splitInTwo(typed: string): string[] {
    if (isKnown(typed) || vocabulary.some((word) => word.startsWith(typed))) return [typed];
    for (let at = SHORTEST_HALF; at <= typed.length - SHORTEST_HALF; at += 1) {
      const halves = [typed.slice(0, at), typed.slice(at)];
      if (halves.every(isKnown)) return halves;
    }
    return [typed];
  }

  return {
    /** Spaces typed words as the cookbook does: "stirfry" is two, and "egg plant" is one. */
    respaced(typed: readonly string[]): string[] {
      return typed.reduce<string[]>((words, word) => {
        const joined = `${words.at(-1) ?? ''}${word}`;
        return isKnown(joined) ? [...words.slice(0, -1), joined] : [...words, ...splitInTwo(word)];
      }, []);
    },

    /** Gives, for one typed word, the cost of its best match among some known words. */
    matcherFor(typed: string) {
      const costs = new Map<string, number>();
      const typedStem = stemOf(typed);
      stems.forEach((stem, word) => {
        if (stem === typedStem) costs.set(word, WHOLE_WORD);
        else if (word.startsWith(typed)) costs.set(word, PART_OF_WORD);
      });
      if (costs.size === 0) {
        const meant = stemsMeantBy(typed);
        stems.forEach((stem, word) => {
          if (meant.includes(stem)) costs.set(word, PART_OF_WORD);
        });
      }
      return (words: readonly string[] = []) =>
        words.reduce((best, word) => Math.min(best, costs.get(word) ?? NO_MATCH), NO_MATCH);
    },
  };
}
