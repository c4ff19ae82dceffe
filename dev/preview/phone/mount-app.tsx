import '../fonts.css';
import '../../../global.css';
import './phone.css';
import {AppRegistry} from 'react-native';
import {App} from '@/app';
import {bootPhone} from './boot';
import type {PhoneSystem} from './system';

/** The preview's counterpart of index.js: runs the app on this page with browser stand-ins. */
export function mountApp(phoneName: string): PhoneSystem {
  const {system, device} = bootPhone(phoneName);
  const Root = () => <App device={device} />;
  AppRegistry.registerComponent('Vanside', () => Root);
  AppRegistry.runApplication('Vanside', {rootTag: document.getElementById('root')});
  return system;
}
