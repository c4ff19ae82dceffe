export {default as sql, empty, raw, type Sql} from 'sql-template-tag';
export {createDatabase, type Database, type Db} from './database';
export {formatInstantColumn, formatTimeColumn} from './json';
export {acquireLock} from './locks';
export {selectPage, type PageQuery} from './paging';
export {openPool} from './pool';
export {containing, violates} from './statements';
