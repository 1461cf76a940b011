// Signed distances to simple solids: negative inside. `a`, `b` and `c` are half-sizes.
import { abs, clamp, hypot, max, min, type Vector } from './math';

export function ellipsoid(x: number, y: number, z: number, a: number, b: number, c: number) {
  const scaled = hypot(x / a, y / b, z / c);
  return (scaled * (scaled - 1)) / (hypot(x / (a * a), y / (b * b), z / (c * c)) + 1e-9);
}

export function box(
  x: number,
  y: number,
  z: number,
  a: number,
  b: number,
  c: number,
  round: number,
) {
  const p = abs(x) - a + round;
  const q = abs(y) - b + round;
  const r = abs(z) - c + round;
  return hypot(max(p, 0), max(q, 0), max(r, 0)) + min(max(p, q, r), 0) - round;
}

export function capsule(x: number, y: number, z: number, from: Vector, to: Vector, radius: number) {
  const px = x - from[0];
  const py = y - from[1];
  const pz = z - from[2];
  const dx = to[0] - from[0];
  const dy = to[1] - from[1];
  const dz = to[2] - from[2];
  const t = clamp((px * dx + py * dy + pz * dz) / (dx * dx + dy * dy + dz * dz));
  return hypot(px - dx * t, py - dy * t, pz - dz * t) - radius;
}

/** Returns the signed distance function of the union of `spheres`, capped at 99. */
export function createSphereUnion(spheres: readonly { center: Vector; radius: number }[]) {
  return (x: number, y: number, z: number) => {
    let minDistance = 99;
    for (const { center, radius } of spheres) {
      minDistance = min(minDistance, hypot(x - center[0], y - center[1], z - center[2]) - radius);
    }
    return minDistance;
  };
}
