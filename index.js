import 'react-native-get-random-values';
import './global.css';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App, runBackgroundSync} from './src/app';
import {runInBackground} from './src/native/background';
import {nativeDevice} from './src/native/device';
import {listenForNotificationTaps} from './src/native/notifier';

// The system may start the app with no screen, so these cannot wait for a component to mount.
listenForNotificationTaps();
runInBackground(() => runBackgroundSync(nativeDevice));
nativeDevice.push?.onMessage(() => runBackgroundSync(nativeDevice));

const Root = () => <App device={nativeDevice} />;
AppRegistry.registerComponent(name, () => Root);
