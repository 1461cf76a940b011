/** Height of the inside of every vessel: clear of the tallest fold of linen. */
export const FLOOR = 28;
