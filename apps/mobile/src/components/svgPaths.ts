/** Returns a circle as a subpath, so that many circles can share one native `Path` node. */
export function createCirclePathData(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  const start = `M${(centerX - radius).toFixed(1)} ${centerY.toFixed(1)}`;
  return `${start}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}
