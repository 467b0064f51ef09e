// Every function returns SVG path data.

const CENTER = 50;

/** Formats the point at `radius` from (`x`, `y`), `degrees` clockwise from straight up. */
function formatPolarPoint(x: number, y: number, radius: number, degrees: number): string {
  const angle = (degrees * Math.PI) / 180;
  return `${(x + radius * Math.sin(angle)).toFixed(2)} ${(y - radius * Math.cos(angle)).toFixed(2)}`;
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function traceCircle(x: number, y: number, radius: number): string {
  return traceEllipse(x, y, radius, radius);
}

export function traceRectangle(x: number, y: number, width: number, height: number, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  const right = x + width;
  const bottom = y + height;
  return (
    `M${x + radius} ${y}H${right - radius}${arc} ${right} ${y + radius}V${bottom - radius}` +
    `${arc} ${right - radius} ${bottom}H${x + radius}${arc} ${x} ${bottom - radius}V${y + radius}` +
    `${arc} ${x + radius} ${y}Z`
  );
}

export function traceSparkle(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y}`;
  return (
    `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}` +
    `${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}Z`
  );
}

export function traceStar(x: number, y: number, radius: number): string {
  const points = Array.from({ length: 10 }, (_, index) =>
    formatPolarPoint(x, y, index % 2 === 0 ? radius : radius / 2, index * 36),
  );
  return `M${points.join('L')}Z`;
}

/** The left half of a heart when `radius` is negative. */
export function traceHalfHeart(x: number, y: number, radius: number): string {
  const height = Math.abs(radius);
  return (
    `M${x} ${y - 0.5 * height}C${x + 0.3 * radius} ${y - 1.15 * height} ${x + radius} ${y - 0.9 * height} ` +
    `${x + radius} ${y - 0.25 * height}C${x + radius} ${y + 0.3 * height} ${x + 0.35 * radius} ` +
    `${y + 0.65 * height} ${x} ${y + 0.95 * height}Z`
  );
}

export function traceHeart(x: number, y: number, radius: number): string {
  return traceHalfHeart(x, y, radius) + traceHalfHeart(x, y, -radius);
}

/** Repeats a polyline of `[radius, degrees]` points `count` times around the center of the sticker. */
export function traceRadialPattern(count: number, points: [number, number][]): string {
  return Array.from({ length: count }, (_, index) => {
    const rotatedPoints = points.map(([radius, degrees]) =>
      formatPolarPoint(CENTER, CENTER, radius, degrees + (index * 360) / count),
    );
    return `M${rotatedPoints.join('L')}`;
  }).join('');
}

/** Two closed eyes and a smile, centered on (`x`, `y`). */
export function traceFace(x: number, y: number): string {
  return `M${x - 12} ${y - 2}q3 -4 6 0M${x + 6} ${y - 2}q3 -4 6 0M${x - 4} ${y + 4}q4 4.5 8 0`;
}

export function traceCheeks(x: number, y: number): string {
  return traceEllipse(x - 13, y + 4, 3.6, 2.6) + traceEllipse(x + 13, y + 4, 3.6, 2.6);
}
