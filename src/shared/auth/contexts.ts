import {createContext, use} from 'react';
import type {Auth} from './auth';
import type {Session} from './session';

export const AuthContext = createContext<Auth | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useAuth(): Auth {
  const auth = use(AuthContext);
  if (!auth) throw new Error('This must be mounted inside the app.');
  return auth;
}

/** All that belongs to the person signed in. It stays the same object until they sign out. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('This needs someone to be signed in.');
  return session;
}
