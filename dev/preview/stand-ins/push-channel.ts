import {SECOND_MS, type NotificationKind} from '@vanside/contract';
import type {PushChannel} from '@/shared/device';
import type {PhoneSystem} from '../phone/system';
import {devServer} from '../server';

/** Collects what the dev server's push sender was given for this phone's token. */
export function createLocalPushChannel(system: PhoneSystem): PushChannel {
  const muted = new Set<NotificationKind>();

  async function collect() {
    const {airplane, pushToken} = system.getState();
    const sent = airplane ? [] : await devServer.pushes(pushToken).catch(() => []);
    const {deliveredPushIds} = system.getState();
    const fresh = sent.filter(({id}) => !deliveredPushIds.includes(id));
    if (fresh.length > 0) system.setState({deliveredPushIds: sent.map(({id}) => id)});
    return fresh.filter(({kind}) => !muted.has(kind)).reverse();
  }

  return {
    register: async () => system.getState().pushToken,
    onMessage(listener) {
      const timer = setInterval(async () => {
        for (const message of await collect()) listener(message);
      }, SECOND_MS);
      return () => clearInterval(timer);
    },
    setEnabled(kind, enabled) {
      if (enabled) muted.delete(kind);
      else muted.add(kind);
    },
  };
}
