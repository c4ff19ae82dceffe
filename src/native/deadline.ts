/** For native calls that may never answer. */
export function withDeadline<Result>(ms: number, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The phone did not answer in time.')), ms);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
