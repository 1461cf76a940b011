/** A copy of a list with `item` in the place of the one that matches, or else at the end. */
export function withItem<T>(list: readonly T[], item: T, matches: (other: T) => boolean): T[] {
  if (!list.some(matches)) return [...list, item];
  return list.map((other) => (matches(other) ? item : other));
}

/** A copy of a list that has `value` exactly once, or not at all. */
export function withMember<T>(list: readonly T[], value: T, present: boolean): T[] {
  const others = list.filter((other) => other !== value);
  return present ? [...others, value] : others;
}
