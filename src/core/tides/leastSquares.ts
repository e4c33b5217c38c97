/** Σ factors[i]·x[i] = value, give or take `noise`. */
export type Equation = { factors: readonly number[]; value: number; noise: number };

/** The unknowns that make the sum of squared misses least, each miss counted in its own noise. */
export function solveLeastSquares(equations: readonly Equation[]): number[] {
  const rows = normalEquations(equations);
  const size = rows.length;

  // Gauss–Jordan. Normal equations are positive definite, so they need no pivoting.
  rows.forEach((pivotRow, pivot) => {
    for (const row of rows.filter((other) => other !== pivotRow)) {
      const multiple = row[pivot]! / pivotRow[pivot]!;
      for (let column = pivot; column <= size; column++)
        row[column]! -= multiple * pivotRow[column]!;
    }
  });
  return rows.map((row, index) => row[size]! / row[index]!);
}

/** AᵀWA, with AᵀWb as its last column. It is symmetric, so only half is summed. */
function normalEquations(equations: readonly Equation[]): Float64Array[] {
  const size = equations[0]!.factors.length;
  const rows = Array.from({ length: size }, () => new Float64Array(size + 1));

  for (const { factors, value, noise } of equations) {
    for (let index = 0; index < size; index++) {
      const row = rows[index]!;
      const weighted = factors[index]! / (noise * noise);
      for (let column = index; column < size; column++) row[column]! += weighted * factors[column]!;
      row[size]! += weighted * value;
    }
  }
  return rows.map((row, index) =>
    row.map((sum, column) => (column < index ? rows[column]![index]! : sum)),
  );
}
