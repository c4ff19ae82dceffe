import type {Database} from './db';
import type {FileStore} from './file-store';
import type {Logger} from './log';
import type {PushSender, SmsSender} from './senders';
import type {Settings} from './settings';

export type Clock = () => Date;

export interface Services {
  settings: Settings;
  clock: Clock;
  db: Database;
  files: FileStore;
  sms: SmsSender;
  /** Without one, notifications reach phones by the socket and by catching up. */
  push?: PushSender;
  log: Logger;
}
