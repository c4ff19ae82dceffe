import {skipToken, useQuery} from '@tanstack/react-query';
import {TOGGLED_KINDS, TOGGLE_FIELDS, routes} from '@vanside/contract';
import {useEffect} from 'react';
import type {Api} from '@/shared/api';
import {useMe, useSession} from '@/shared/auth';
import {useDevice, type PushChannel} from '@/shared/device';

// No screen displays the token, so saving it must not refetch the `people` topic at each start.
const saveTokenRoute = {...routes.updateMe, topics: []};

async function registerToken(api: Api, push: PushChannel) {
  const pushToken = await push.register();
  await api.call(saveTokenRoute, {body: {pushToken}});
  return pushToken;
}

/** Sends the PushChannel's token to the server, and the person's toggles to the PushChannel. */
export function usePushRegistration() {
  const {api} = useSession();
  const {push} = useDevice();
  const me = useMe();

  // As a query, it runs once per start and retries with backoff until it succeeds.
  useQuery({
    queryKey: ['push token'],
    queryFn: push ? () => registerToken(api, push) : skipToken,
    staleTime: Infinity,
    retry: true,
  });

  useEffect(() => {
    for (const kind of TOGGLED_KINDS) push?.setEnabled(kind, me[TOGGLE_FIELDS[kind]]);
  }, [push, me]);
}
