import type { Path } from '../layout/paths';
import { max, min, sqrt, type Vector } from './math';
import { Scene } from './scene';
import { blankSurface, type Surface } from './surface';

/** Points of path(t), hung like a rope over whatever lies beneath. */
export function drape(
  scene: Scene,
  path: Path,
  {
    count = 500,
    stiffness = 160,
    lift,
  }: { count?: number; stiffness?: number; lift: (t: number) => number },
): Vector[] {
  const points = Array.from({ length: count }, (_, i) => path(i / (count - 1)));
  const ground = points.map(([x, y]) => scene.heightAt(x, y));
  const z = [...ground];
  for (let pass = 0; pass < stiffness * 1.5; pass++)
    for (let i = 0; i < count; i++) {
      const mean = (z[max(i - 1, 0)]! + z[min(i + 1, count - 1)]!) / 2;
      z[i] = pass < stiffness ? max(mean, ground[i]!) : mean;
    }
  return points.map(([x, y], i) => [x, y, z[i]! + lift(i / (count - 1))]);
}

/** A round strand through 3D points; `t` runs from 0 to 1 along it. */
export function strand(
  scene: Scene,
  points: Vector[],
  radiusAt: (t: number) => number,
  paint: (t: number, x: number, y: number, surface: Surface) => void,
) {
  const surface = blankSurface();
  for (let i = 0; i < points.length - 1; i++) {
    const [x, y, z] = points[i]!;
    const t = i / (points.length - 1);
    const r = radiusAt(t);
    const dx = points[i + 1]![0] - x;
    const dy = points[i + 1]![1] - y;
    const dz = points[i + 1]![2] - z;
    const run = dx * dx + dy * dy + 1e-6;
    scene.each(x, y, r + sqrt(run), (pixel, u, v) => {
      const along = (u * dx + v * dy) / run;
      if (along < -0.6 || along > 1.6) return;
      const a = u - dx * along;
      const b = v - dy * along;
      const up = sqrt(r * r - a * a - b * b);
      const h = z + dz * along + up;
      if (!(h > scene.height[pixel]!)) return;
      paint(t, x + u, y + v, surface);
      scene.height[pixel] = h;
      scene.write(pixel, surface);
      scene.setNormal(
        pixel,
        a - (up * dz * dx) / run + surface.bump,
        b - (up * dz * dy) / run + surface.bump,
        up,
      );
    });
  }
}
