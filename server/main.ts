import {choosePushSender} from './gateways/push';
import {chooseSmsSender} from './gateways/sms';
import {createLog} from './src/platform/log';
import {SettingsError, readSettings} from './src/platform/settings';
import {startServer} from './src/server';

try {
  const settings = readSettings(process.env);
  const sms = chooseSmsSender(process.env);
  const push = choosePushSender(process.env);
  const log = createLog(settings.logLevel);
  const server = await startServer({settings, sms, push, log, clock: () => new Date()});
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => {
      log.info('draining');
      void server.stop().then(() => process.exit());
    });
  }
  log.info({port: server.port, https: Boolean(settings.tls)}, 'listening');
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exit(1);
}
