import {hash} from 'node:crypto';
import {appendFileSync, readFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {PushMessage} from '@vanside/contract';
import type {PushSender, SmsSender} from '../../server/src/platform/senders';

// On disk, so that dev servers that share a database see each other's texts and pushes.
function openTray<Item>(name: string, databaseUrl: string) {
  const path = join(tmpdir(), `vanside-${name}-${hash('sha1', databaseUrl)}.jsonl`);
  return {
    add: (item: Item) => appendFileSync(path, `${JSON.stringify({...item, sentAt: new Date()})}\n`),
    newestFirst: (): (Item & {sentAt: string})[] =>
      readFileSync(path, {encoding: 'utf8', flag: 'a+'})
        .split('\n')
        .filter(Boolean)
        .map(line => JSON.parse(line))
        .reverse(),
  };
}

/** Senders that deliver nowhere, and keep what they were given for the preview and tests to read. */
export function openMailbox(databaseUrl: string) {
  const texts = openTray<{phone: string; text: string}>('texts', databaseUrl);
  const pushes = openTray<PushMessage & {token: string}>('pushes', databaseUrl);
  const sms: SmsSender = {send: async (phone, text) => texts.add({phone, text})};
  const push: PushSender = {
    async send(token, message) {
      pushes.add({...message, token});
      return 'sent';
    },
  };
  return {texts, pushes, sms, push};
}

export type Mailbox = ReturnType<typeof openMailbox>;
