// Lines that food is fanned or drizzled along.
import { atan2, lerp, PI, polar, sin, type Point } from '../renderer/math';
import { noise2 } from '../renderer/noise';

/** A picture point for each `t` from 0 to 1. */
export type Path = (t: number) => Point;

export function line(from: Point, to: Point): Path {
  return (t) => [lerp(from[0], to[0], t), lerp(from[1], to[1], t)];
}

export function arc(center: Point, radius: number, from: number, to: number): Path {
  return (t) => polar(center, radius, lerp(from, to, t));
}

/** The loose back-and-forth of a spoon, swinging about `swing` to either side. */
export function zigzag(from: Point, to: Point, swing: number, passes: number): Path {
  const middle = line(from, to);
  const across = headingAt(middle, 0) + 90;
  return (t) =>
    polar(
      middle(t + (0.3 / passes) * noise2(t * passes, 9, 1.3)),
      swing * sin(t * passes * PI) * (1 + 0.25 * noise2(t * passes, swing, 2)),
      across,
    );
}

/** Direction of travel, in degrees. */
export function headingAt(path: Path, t: number) {
  const [x0, y0] = path(t - 0.001);
  const [x1, y1] = path(t + 0.001);
  return (atan2(y1 - y0, x1 - x0) * 180) / PI;
}
