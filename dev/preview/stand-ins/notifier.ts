import type {Notifier} from '@/shared/device';
import {watch, type PhoneSystem} from '../phone/system';

export const createNotifier = (system: PhoneSystem): Notifier => ({
  // Channels exist only on Android.
  async prepare() {},

  async show(message) {
    const {permissions, notifications} = system.getState();
    if (permissions.notifications !== 'granted') return;
    system.setState({notifications: [message, ...notifications]});
  },

  async clearByIds(ids) {
    const {notifications} = system.getState();
    system.setState({notifications: notifications.filter(({id}) => !ids.includes(id))});
  },

  clearAll: async () => system.setState({notifications: []}),

  onOpen(listener) {
    const reportTap = () => {
      const {tapped} = system.getState();
      if (!tapped) return;
      system.setState({tapped: null, inBackground: false});
      listener(tapped);
    };
    const launchCheck = setTimeout(reportTap);
    const stopWatching = watch(system, 'tapped', reportTap);
    return () => {
      clearTimeout(launchCheck);
      stopWatching();
    };
  },
});
