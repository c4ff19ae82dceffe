import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

// The headless shell is preferred: it opens a page several times faster than the full browser.
const COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const candidates = PATH.split(delimiter).flatMap(dir => COMMANDS.map(name => join(dir, name)));
  const found = CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}
