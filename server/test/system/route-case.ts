import type {routes} from '@vanside/contract';
import type {LooseInput} from '../client';
import type {Policy} from './access-policies';
import type {Fixture} from './fixture';

type MaybePromise<Value> = Value | Promise<Value>;

/** A route's access policy, and a function that builds a valid input for it. */
export type RouteCase = [Policy, ((fixture: Fixture) => MaybePromise<LooseInput>)?];
export type RouteCases = Partial<Record<keyof typeof routes, RouteCase>>;

export async function buildIdInput<Body = undefined>(
  record: MaybePromise<{id: string} | undefined>,
  body?: Body,
) {
  const id = (await record)?.id;
  if (!id) throw new Error('Expected a record with an id.');
  return {params: {id}, body: body as Body};
}

export async function buildOwnerDayInput({owner, today, getAssignment}: Fixture, body?: object) {
  await getAssignment();
  return {params: {id: owner.id, date: today}, body};
}
