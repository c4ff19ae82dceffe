import {useStore} from 'zustand';
import {useSession} from './contexts';

/** The person signed in: kept fresh, and there offline too. */
export const useMe = () => useStore(useSession().profile.store, state => state.me);

/** False when the phone has no network, or the server can't be reached over it. */
export const useIsOnline = () => useStore(useSession().reach, state => state.isOnline);
