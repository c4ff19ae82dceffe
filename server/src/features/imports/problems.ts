/** Thrown while reading or judging a row, it makes that row a problem row and spares the rest. */
export class RowProblem extends Error {}

export function needed<Value>(value: Value | null | undefined, problem: string): Value {
  if (value == null || value === '') throw new RowProblem(problem);
  return value;
}

export function orProblem<Result>(work: () => Result): Result | RowProblem {
  try {
    return work();
  } catch (error) {
    if (error instanceof RowProblem) return error;
    throw error;
  }
}
