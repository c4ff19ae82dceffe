import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;
// The system default is two hours, for which a query on a dead connection would hang.
const KEEP_ALIVE_DELAY_MS = 10_000;
const {builtins} = pg.types;

// Values leave the database in the form that the API sends them.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, text => text);
types.setTypeParser(builtins.TIME, text => text.slice(0, 'HH:MM'.length));
types.setTypeParser(builtins.TIMESTAMPTZ, text => new Date(text).toISOString());
types.setTypeParser(builtins.NUMERIC, Number);
types.setTypeParser(builtins.INT8, Number);

// A broken connection also fails whatever query it carried, which is where it gets reported.
const ignore = () => undefined;

export function openPool(connectionString: string, max: number): pg.Pool {
  return new pg.Pool({
    connectionString,
    max,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // An idle connection holds its prepared statements, so a few are kept.
    min: 2,
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
  })
    .on('error', ignore)
    .on('connect', client => client.on('error', ignore));
}
