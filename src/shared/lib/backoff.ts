const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 30_000;

/** Doubles with each failure. The jitter keeps a whole fleet from coming back in one instant. */
export function backoffMs(failures: number): number {
  const ceiling = Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS);
  return ceiling * (0.25 + 0.75 * Math.random());
}

export type Timer = ReturnType<typeof setTimeout>;
