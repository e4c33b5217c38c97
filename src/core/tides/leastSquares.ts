/** Σ factors[i]·x[i] = value, give or take `noise`. */
export type Equation = { factors: readonly number[]; value: number; noise: number };

/** The unknowns that make the sum of squared misses least, each miss counted in its own noise. */
export function solveLeastSquares(equations: readonly Equation[]): number[] {
  const rows = normalEquations(equations);

  // Gauss–Jordan. Normal equations are positive definite, so they need no pivoting.
  rows.forEach((pivotRow, pivot) => {
    for (const row of rows) {
      if (row !== pivotRow) addMultiple(row, pivotRow, -row[pivot]! / pivotRow[pivot]!);
    }
  });
  return rows.map((row, index) => row[rows.length]! / row[index]!);
}

/** AᵀWA, with AᵀWb as its last column. */
function normalEquations(equations: readonly Equation[]): Float64Array[] {
  const size = equations[0]!.factors.length;
  const rows = Array.from({ length: size }, () => new Float64Array(size + 1));
  const terms = new Float64Array(size + 1);

  for (const { factors, value, noise } of equations) {
    terms.set(factors);
    terms[size] = value;
    rows.forEach((row, index) => addMultiple(row, terms, terms[index]! / (noise * noise)));
  }
  return rows;
}

function addMultiple(row: Float64Array, other: Float64Array, multiple: number) {
  for (let column = 0; column < row.length; column++) row[column]! += multiple * other[column]!;
}
