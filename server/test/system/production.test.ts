import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {Agent, request as httpsRequest} from 'node:https';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {promisify} from 'node:util';
import axios from 'axios';
import {generate as generateCertificate} from 'selfsigned';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {createScratchDatabase} from '../database';
import {startListener} from '../listener';

const SERVER_DIRECTORY = join(import.meta.dirname, '../..');
const DISPATCHER_PHONE = '+12065550140';

const runNode = (args, env?) =>
  promisify(execFile)(process.execPath, args, {cwd: SERVER_DIRECTORY, env});

const [database, tempDirectory, certificate, smsProvider] = await Promise.all([
  createScratchDatabase(),
  mkdtemp(join(tmpdir(), 'vanside-production-')),
  generateCertificate([{name: 'commonName', value: 'localhost'}], {
    keyType: 'ec',
    algorithm: 'sha256',
  }),
  startListener((_request, response) => response.end()),
  runNode(['--import', 'tsx', 'build.ts']),
]);
const environment = {
  DATABASE_URL: database.url,
  HOST: '127.0.0.1',
  PORT: '0',
  MEDIA_DIR: join(tempDirectory, 'media'),
  SECRET: '0123456789abcdef'.repeat(2),
  TLS_CERT_FILE: join(tempDirectory, 'cert.pem'),
  TLS_KEY_FILE: join(tempDirectory, 'key.pem'),
  SMS_SENDER: 'http',
  SMS_URL: smsProvider.url,
};
await writeFile(environment.TLS_CERT_FILE, certificate.cert);
await writeFile(environment.TLS_KEY_FILE, certificate.private);
const httpsAgent = new Agent({ca: certificate.cert, servername: 'localhost'});

afterAll(() =>
  Promise.all([database.drop(), rm(tempDirectory, {recursive: true}), smsProvider.stop()]),
);

async function startCompiledServer() {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });

  const logEntries = [];
  createInterface(child.stdout).on('line', line => logEntries.push(JSON.parse(line)));
  async function waitForLog(message) {
    const findEntry = () => logEntries.find(entry => entry.msg === message);
    await expect.poll(findEntry, {timeout: 50_000}).toBeDefined();
    return findEntry();
  }

  const url = `https://127.0.0.1:${(await waitForLog('listening')).port}`;
  const http = axios.create({baseURL: url, httpsAgent, proxy: false});
  return {child, url, http, exitCode, logEntries, waitForLog};
}

test('the build has no source from dev/ or the tests', async () => {
  const {sources} = JSON.parse(await readFile(join(SERVER_DIRECTORY, 'dist/main.js.map'), 'utf8'));

  expect(sources).toContain('../src/server.ts');
  expect(sources.filter(path => /\b(dev|test)\b/.test(path))).toEqual([]);
});

test('the server refuses to start with no SMS sender', async () => {
  await expect(runNode(['dist/main.js'], {...environment, SMS_SENDER: ''})).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Set SMS_SENDER'),
  });
});

test('two processes that start together migrate an empty database', async () => {
  const servers = await Promise.all([startCompiledServer(), startCompiledServer()]);

  for (const {http} of servers) expect((await http.get('/health')).status).toBe(204);
});

test("a new fleet's dispatcher signs in over HTTPS and previews a file", async () => {
  const {http} = await startCompiledServer();
  const fleetFlags = `--name Summit --timezone UTC --dispatcher-name Dana --dispatcher-phone ${DISPATCHER_PHONE}`;
  await runNode(['dist/fleet.js', 'create', ...fleetFlags.split(' ')], environment);

  await http.post('/auth/challenge', {phone: DISPATCHER_PHONE});
  await expect.poll(() => smsProvider.requests).toHaveLength(1);
  const [pin] = JSON.parse(smsProvider.requests[0].body).text.match(/\d{6}/);
  const {data: tokens} = await http.post('/auth/verify', {phone: DISPATCHER_PHONE, pin});
  const form = new FormData();
  form.append('file', new File(['Name,Phone\nMaya Chen,+12065550142'], 'roster.csv'));
  const headers = {Authorization: `Bearer ${tokens.accessToken}`};
  const {data: preview} = await http.post('/imports/roster', form, {headers});

  expect(preview.rows).toMatchObject([{status: 'new'}]);
});

test('SIGTERM lets an in-flight request finish before the process exits', async () => {
  const {child, url, exitCode, waitForLog} = await startCompiledServer();
  const request = httpsRequest(`${url}/auth/challenge`, {
    method: 'POST',
    agent: httpsAgent,
    headers: {'Content-Type': 'application/json', Expect: '100-continue'},
  });
  await once(request, 'continue');

  child.kill('SIGTERM');
  await waitForLog('draining');
  request.end(JSON.stringify({phone: '+12065550199'}));

  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(202);
  expect(await exitCode).toBe(0);
});
