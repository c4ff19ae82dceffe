import {SOCKET_SIGNED_OUT, limits} from '@vanside/contract';
import {expect, test} from 'vitest';
import {startTestServer} from '../../../test/harness';
import {sql} from '../db';
import {announce, announceChange, hrAnd, only} from './events';

const server = await startTestServer();
const peer = await server.startPeer();
const {db} = server;
const fleet = await server.createFleet();
const {driver} = fleet;

test('an event reaches its audience once, and nobody else', async () => {
  const rival = await server.createFleet();
  const people = [driver, fleet.hr, fleet.otherDriver, fleet.dispatcher, rival.hr];
  const sockets = await Promise.all(people.map(person => person.connect()));

  announceChange(db, hrAnd(fleet.id, [driver.id, fleet.hr.id]), 'requests');

  const received = await Promise.all(sockets.map(socket => socket.drain()));
  expect(received.map(frames => frames.length)).toEqual([1, 1, 0, 0, 0]);
});

test('nothing is announced before the commit, or after a rollback', async () => {
  const socket = await driver.connect();
  const failing = db.transaction(async tx => {
    announceChange(tx, only(driver.id), 'scores');
    expect(await socket.drain()).toEqual([]);
    throw new Error('rolled back');
  });
  await expect(failing).rejects.toThrow('rolled back');
  expect(await socket.drain()).toEqual([]);
});

test('an event far larger than a NOTIFY payload reaches another process whole', async () => {
  const socket = await driver.connect(peer.url);
  const data = {clientId: null, status: 400, error: {code: 'long', message: '🚐'.repeat(10_000)}};
  announce(db, only(driver.id), {type: 'message.rejected', data});
  expect(await socket.next('message.rejected')).toEqual(data);
});

test('after the listener is cut, apps are told to catch up and ended sign-ins are closed', async () => {
  const leaver = await fleet.add({name: 'Jon Weiss', role: 'Driver'});
  const [staying, leaving] = [await driver.connect(peer.url), await leaver.connect(peer.url)];
  await db.run(sql`delete from sessions where person_id = ${leaver.id}`);
  await db.run(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'vanside listener'`);

  await staying.next('ready');
  expect(await leaving.closed).toBe(SOCKET_SIGNED_OUT);
  announceChange(db, only(driver.id), 'scores');
  expect(await staying.next('changed')).toEqual({topics: ['scores']});
});

test('a bad frame is rejected in words, and the socket carries on', async () => {
  const socket = await driver.connect();
  const pingOf = bytes => '{"type":"ping"}'.padEnd(bytes);
  for (const text of ['{', 'null', '{"type":"constructor"}']) {
    socket.raw.send(text);
    expect((await socket.next('message.rejected')).error.code).toBe('invalid');
  }
  socket.raw.send(pingOf(limits.socketFrameBytes + 1));
  expect((await socket.next('message.rejected')).error.message).toBe(
    'A frame can be at most 64 KB.',
  );

  socket.raw.send(pingOf(limits.socketFrameBytes));
  expect(await socket.next('pong')).toHaveProperty('now');
});
