import type { Solid } from './pieces';

/** The same solid food with little shine. Glare turns a red or orange face pink, like meat. */
export function matte(solid: Solid): Solid {
  return (random) => {
    const piece = solid(random);
    return {
      ...piece,
      paint(x, y, z, surface) {
        piece.paint(x, y, z, surface);
        surface.gloss *= 0.25;
      },
    };
  };
}
