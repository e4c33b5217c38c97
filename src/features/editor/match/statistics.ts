export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: readonly number[]): number {
  return sum(values) / values.length;
}

export function median(values: readonly number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return mean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

/** The least-squares line, output = slope·input + intercept. */
export function fitLine(points: readonly { input: number; output: number }[]) {
  const meanInput = mean(points.map(({ input }) => input));
  const meanOutput = mean(points.map(({ output }) => output));
  const slope =
    sum(points.map(({ input, output }) => (input - meanInput) * (output - meanOutput))) /
    sum(points.map(({ input }) => (input - meanInput) ** 2));
  return { slope, intercept: meanOutput - slope * meanInput };
}
