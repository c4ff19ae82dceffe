import type {Device} from '@/shared/device';
import {createBrowserDevice} from '../stand-ins/device';
import {eraseAppStorage} from '../stand-ins/storage';
import {openSystem, watch, type PhoneSystem} from './system';

/** react-native-web derives AppState from the page's visibility. */
function setInBackground(inBackground: boolean) {
  if (inBackground) {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden', configurable: true});
  } else {
    Reflect.deleteProperty(document, 'visibilityState');
  }
  document.dispatchEvent(new Event('visibilitychange', {bubbles: true}));
}

/** Makes this page the named phone. Reloading the page is then a restart of the app. */
export function bootPhone(name: string): {system: PhoneSystem; device: Device} {
  const system = openSystem(name);
  window.phoneSystem = system;

  const {nextSignIn} = system.getState();
  if (nextSignIn) {
    eraseAppStorage(name);
    system.setState({tokens: nextSignIn, nextSignIn: null, notifications: []});
  }
  system.setState({inBackground: false});

  watch(system, 'restarts', () => location.reload());
  watch(system, 'inBackground', setInBackground);
  // On a phone, a permission changes only while the app is out of the foreground.
  watch(system, 'permissions', () => {
    setInBackground(true);
    setTimeout(() => setInBackground(system.getState().inBackground));
  });

  return {system, device: createBrowserDevice(name, system)};
}
