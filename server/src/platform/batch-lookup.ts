/**
 * Runs `computeResults` once over the distinct `inputs`, and returns a function that gets the
 * result for any one of them. Inputs are equal when their JSON is equal.
 */
export async function createBatchLookup<Input, Result>(
  inputs: Input[],
  computeResults: (distinctInputs: Input[]) => Promise<Result[]>,
): Promise<(input: Input) => Result> {
  const inputsByKey = new Map(inputs.map(input => [JSON.stringify(input), input]));
  const results = await computeResults([...inputsByKey.values()]);
  const resultsByKey = new Map([...inputsByKey.keys()].map((key, index) => [key, results[index]]));

  return input => {
    const result = resultsByKey.get(JSON.stringify(input));
    if (result === undefined) throw new Error('`input` was not in the `inputs` of this lookup.');
    return result;
  };
}
