/** The stored record with whichever of these fields the change gives. */
export function withGiven<Stored, Field extends keyof Stored>(
  stored: Stored,
  change: NoInfer<Partial<Pick<Stored, Field>>>,
  fields: readonly Field[],
): Stored {
  const given = fields.filter(field => change[field] !== undefined);
  return {...stored, ...Object.fromEntries(given.map(field => [field, change[field]]))};
}

export const changedFields = <Stored, Field extends keyof Stored>(
  before: Stored,
  after: Stored,
  fields: readonly Field[],
) => fields.filter(field => before[field] !== after[field]);
