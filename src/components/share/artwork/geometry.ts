/** Artwork is drawn in a view box of one third of the image's size. */
export const VIEW_WIDTH = 360;
export const VIEW_HEIGHT = 640;

export const FULL_VIEW_PATH = `M0 0H${VIEW_WIDTH}V${VIEW_HEIGHT}H0Z`;
export const MIRROR_TRANSFORM = `translate(${VIEW_WIDTH} 0) scale(-1 1)`;

export type Point = readonly [x: number, y: number];

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** A repeatable pseudo-random value in [0, 1) for each `seed`. */
export function getNoise(seed: number): number {
  const value = Math.sin(seed * 12.9898) * 43758.5453;
  return value - Math.floor(value);
}

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** `turns` is the clockwise angle from the top, as a fraction of a circle. */
function getPolarPoint([x, y]: Point, radius: number, turns: number): Point {
  const angle = turns * 2 * Math.PI;
  return [x + radius * Math.sin(angle), y - radius * Math.cos(angle)];
}

function createPolygonPath(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}Z`;
}

export function createCirclePath([x, y]: Point, radius: number): string {
  const arc = `A${formatPoint([radius, radius])} 0 1 0 `;
  const start = formatPoint([x - radius, y]);
  return `M${start}${arc}${formatPoint([x + radius, y])}${arc}${start}Z`;
}

/** The defaults give the star of two overlaid squares. */
export function createStarPath(
  center: Point,
  radius: number,
  { tipCount = 8, innerRatio = 0.765 } = {},
): string {
  return createPolygonPath(
    createRange(tipCount * 2).map(index =>
      getPolarPoint(
        center,
        index % 2 === 0 ? radius : radius * innerRatio,
        index / (tipCount * 2),
      ),
    ),
  );
}

/** A ring of pointed petals between `innerRadius` and `outerRadius`. */
export function createRosettePath(
  center: Point,
  innerRadius: number,
  outerRadius: number,
  petalCount: number,
): string {
  const depth = outerRadius - innerRadius;
  const formatVertex = (position: number, depthRatio: number): string =>
    formatPoint(
      getPolarPoint(
        center,
        innerRadius + depth * depthRatio,
        position / petalCount,
      ),
    );
  const petals = createRange(petalCount).map(
    index =>
      `C${formatVertex(index - 0.5, 0.7)} ${formatVertex(index - 0.12, 0.65)} ${formatVertex(index, 1)}` +
      `C${formatVertex(index + 0.12, 0.65)} ${formatVertex(index + 0.5, 0.7)} ${formatVertex(index + 0.5, 0)}`,
  );
  return `M${formatVertex(-0.5, 0)}${petals.join('')}Z`;
}

/** The points of a square grid that covers the view box, shifted by `offset` on both axes. */
export function listGridPoints(spacing: number, offset = 0): Point[] {
  return createRange(Math.ceil(VIEW_HEIGHT / spacing) + 1).flatMap(row =>
    createRange(Math.ceil(VIEW_WIDTH / spacing) + 1).map((column): Point => [
      column * spacing + offset,
      row * spacing + offset,
    ]),
  );
}

/** A mountain ridge through evenly spaced `yValues`, filled to the bottom edge. */
export function createRidgePath(yValues: number[], roughness: number): string {
  let profile = yValues;
  // Midpoint displacement: each pass doubles the detail at half the amplitude.
  for (const amplitude of [1, 0.5, 0.25, 0.125]) {
    profile = profile.flatMap((y, index, values) => {
      const displacement =
        (getNoise(Math.round(y) + index) - 0.5) * roughness * amplitude;
      return index === 0
        ? [y]
        : [(values[index - 1] + y) / 2 + displacement, y];
    });
  }
  const step = VIEW_WIDTH / (profile.length - 1);
  return createPolygonPath([
    ...profile.map((y, index): Point => [index * step, y]),
    [VIEW_WIDTH, VIEW_HEIGHT],
    [0, VIEW_HEIGHT],
  ]);
}

export function createBirdPath([x, y]: Point, wingLength: number): string {
  const formatOffset = (dx: number, dy: number): string =>
    formatPoint([x + dx * wingLength, y + dy * wingLength]);
  return (
    `M${formatOffset(-1, -0.3)}Q${formatOffset(-0.4, -0.6)} ${formatOffset(0, 0)}` +
    `Q${formatOffset(0.35, -0.7)} ${formatOffset(1, -0.55)}Q${formatOffset(0.4, -0.4)} ${formatOffset(0, 0.25)}` +
    `Q${formatOffset(-0.4, -0.3)} ${formatOffset(-1, -0.3)}Z`
  );
}

/** Glints on water below `origin`, which spread toward the viewer. */
export function createReflectionPath([x, y]: Point, length: number): string {
  const glintCount = 34;
  return createRange(glintCount)
    .map(index => {
      const distance = (index / glintCount) ** 1.4;
      const halfWidth = 5 + getNoise(index + 3) * (10 + distance * 14);
      const shift = (getNoise(index + 70) - 0.5) * (16 + distance * 70);
      const bulge = 0.5 + distance;
      return (
        `M${formatPoint([x + shift - halfWidth, y + distance * length])}` +
        `q${formatPoint([halfWidth, -bulge])} ${formatPoint([2 * halfWidth, 0])}` +
        `q${formatPoint([-halfWidth, bulge])} ${formatPoint([-2 * halfWidth, 0])}Z`
      );
    })
    .join('');
}
