export type Point = readonly [x: number, y: number];
export type Cubic = readonly [start: Point, control: Point, control: Point, end: Point];

const SAMPLES = 96;

export function sample([a, b, c, d]: Cubic): Point[] {
  return Array.from({ length: SAMPLES + 1 }, (_, index) => {
    const t = index / SAMPLES;
    const u = 1 - t;
    const along = (axis: 0 | 1) =>
      u ** 3 * a[axis] + 3 * u * u * t * b[axis] + 3 * u * t * t * c[axis] + t ** 3 * d[axis];
    return [along(0), along(1)];
  });
}

export function mirror(points: Point[]): Point[] {
  return points.map(([x, y]) => [-x, y]);
}

function step([x, y]: Point, heading: number, distance: number): Point {
  return [x + Math.cos(heading) * distance, y + Math.sin(heading) * distance];
}

function headingOf([fromX, fromY]: Point, [toX, toY]: Point) {
  return Math.atan2(toY - fromY, toX - fromX);
}

/** The outline of a brush stroke along `curve`: round and `width` across, narrowing to a point. */
export function taper(curve: Cubic, width: number): Point[] {
  const line = sample(curve);
  const edge = (turn: number) =>
    line.map((point, index) => {
      const heading = headingOf(line[index - 1] ?? point, line[index + 1] ?? point);
      return step(point, heading + turn, (width / 2) * (1 - (index / SAMPLES) ** 2));
    });
  const [start, control] = curve;
  const cap = line.map((_, index) =>
    step(start, headingOf(start, control) - Math.PI * (0.5 + index / SAMPLES), width / 2),
  );
  return [...cap, ...edge(Math.PI / 2), ...edge(-Math.PI / 2).reverse()];
}

/** Wraps the y axis around a circle, so that a straight shape curls to the right. */
export function bend([x, y]: Point, radius: number): Point {
  const angle = y / radius;
  return [radius - (radius - x) * Math.cos(angle), (radius - x) * Math.sin(angle)];
}

export function turnClockwise([x, y]: Point, degrees: number): Point {
  const angle = (degrees * Math.PI) / 180;
  return [x * Math.cos(angle) + y * Math.sin(angle), y * Math.cos(angle) - x * Math.sin(angle)];
}

/** The circle around the middle of the points' bounding box that holds them all. */
export function enclose(points: Point[]): { center: Point; radius: number } {
  const middle = (axis: 0 | 1) => {
    const values = points.map((point) => point[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  };
  const center: Point = [middle(0), middle(1)];
  const radius = Math.max(...points.map(([x, y]) => Math.hypot(x - center[0], y - center[1])));
  return { center, radius };
}
