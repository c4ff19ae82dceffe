import {randomUUID} from 'node:crypto';
import pg from 'pg';

export const databaseUrl =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/vanside_dev';

const UNKNOWN_DATABASE = '3D000';

export const databaseNameOf = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

const urlOf = (name: string) => Object.assign(new URL(databaseUrl), {pathname: `/${name}`}).href;

async function runOn(connectionString: string, statement: string) {
  const client = new pg.Client({connectionString, connectionTimeoutMillis: 10_000});
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const administer = (statement: string) => runOn(urlOf('postgres'), statement);

export async function createDatabaseIfMissing() {
  await runOn(databaseUrl, 'select').catch(async (error: pg.DatabaseError) => {
    if (error.code !== UNKNOWN_DATABASE) throw error;
    // Another process may have created it first, so what counts is whether it then answers.
    await administer(`create database ${pg.escapeIdentifier(databaseNameOf(databaseUrl))}`).catch(
      () => runOn(databaseUrl, 'select'),
    );
  });
}

export const terminateConnections = (url: string) =>
  administer(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${databaseNameOf(url)}'`,
  );

export const setConnectionsAllowed = (url: string, isAllowed: boolean) =>
  administer(`alter database ${databaseNameOf(url)} allow_connections ${isAllowed}`);

/** A database of its own, on the server that DATABASE_URL names. */
export async function createScratchDatabase(template = 'template0') {
  const name = `vanside_scratch_${randomUUID().slice(0, 8)}`;
  await administer(`create database ${name} template ${template} encoding 'UTF8'`);
  return {url: urlOf(name), drop: () => administer(`drop database ${name} with (force)`)};
}
