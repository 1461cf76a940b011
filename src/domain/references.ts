/**
 * A step names its ingredients in braces, by the id of the recipe's line:
 *
 *   {olive-oil}       the whole line: "3 tbsp olive oil"
 *   {olive-oil:2/3}   a share of it: "2 tbsp olive oil"
 *   {olive-oil:name}  no amount: "oil"
 */
export interface Reference {
  lineId: string;
  /** The part of the line's amount that is used here; 0 where only its name is. */
  share: number;
}

const BRACES = /(\{[^{}]*\})/;
const REFERENCE = /^\{([a-z0-9-]+)(?::(name)|:([1-9]\d*)\/([1-9]\d*))?\}$/;

function parsePiece(piece: string): string | Reference {
  const [, lineId, nameOnly, numerator = 1, denominator = 1] = REFERENCE.exec(piece) ?? [];
  if (!lineId) return piece;
  return { lineId, share: nameOnly ? 0 : Number(numerator) / Number(denominator) };
}

/** Splits written text into plain pieces and references. A malformed reference stays plain. */
export function parseReferences(text: string): (string | Reference)[] {
  return text.split(BRACES).filter(Boolean).map(parsePiece);
}
