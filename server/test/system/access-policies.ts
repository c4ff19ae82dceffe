const OK = 'success' as const;

/**
 * Maps each actor to the expected outcome of a request about the fixture's `owner`.
 * 401: not a credential for this route. 403: wrong role or scope. 404: someone else's record.
 */
export type Policy = Record<string, typeof OK | number>;

const APP_ROUTE = {
  anonymous: 401,
  deactivated: 401,
  linkKey: 401,
  otherFleetKey: 401,
  wrongScopeKey: 401,
};
const NO_DRIVER = {owner: 403, otherDriver: 403};
const NO_DISPATCHER = {dispatcher: 403, otherFleetDispatcher: 403};
const NO_STAFF = {...NO_DISPATCHER, hr: 403, otherFleetHr: 403};

// Routes that name no record. Each caller gets their own scope.
export const ANY_PERSON = {
  ...APP_ROUTE,
  owner: OK,
  otherDriver: OK,
  dispatcher: OK,
  hr: OK,
  otherFleetDispatcher: OK,
  otherFleetHr: OK,
};
export const ANY_DRIVER = {...ANY_PERSON, ...NO_STAFF};
export const ANY_STAFF = {...ANY_PERSON, ...NO_DRIVER};
export const ANY_HR = {...ANY_STAFF, ...NO_DISPATCHER};
export const ANY_DRIVER_OR_HR = {...ANY_PERSON, ...NO_DISPATCHER};

// Routes that name a record of the owner or of the owner's fleet.
export const OWNER_OR_STAFF = {
  ...ANY_PERSON,
  otherDriver: 404,
  otherFleetDispatcher: 404,
  otherFleetHr: 404,
};
export const OWNER = {...OWNER_OR_STAFF, ...NO_STAFF};
export const OWNER_OR_HR = {...OWNER_OR_STAFF, ...NO_DISPATCHER};
export const HIDDEN_FROM_DISPATCH = {...OWNER_OR_STAFF, dispatcher: 404};
export const HIDDEN_FROM_STAFF = {...HIDDEN_FROM_DISPATCH, hr: 404};
export const FLEET_STAFF = {...OWNER_OR_STAFF, ...NO_DRIVER};
export const FLEET_HR = {...FLEET_STAFF, ...NO_DISPATCHER};

const buildUniformPolicy = (outcome: Policy[string]) =>
  Object.fromEntries(Object.keys(ANY_PERSON).map(actorName => [actorName, outcome]));

export const PUBLIC = buildUniformPolicy(OK);
export const UNAUTHENTICATED = buildUniformPolicy(401);
export const ANY_KEY = {...UNAUTHENTICATED, linkKey: OK, otherFleetKey: OK, wrongScopeKey: 403};
export const FLEET_KEY = {...ANY_KEY, otherFleetKey: 404};
