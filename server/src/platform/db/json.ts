import {raw} from 'sql-template-tag';

// A value inside `json_build_object` bypasses the pool's type parsers, so it is formatted in SQL.

export const formatInstantColumn = (column: string) =>
  raw(`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);

export const formatTimeColumn = (column: string) => raw(`to_char(${column}, 'HH24:MI')`);
