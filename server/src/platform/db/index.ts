export {default as sql, empty, raw, type Sql} from 'sql-template-tag';
export {createDatabase, type Database, type Db} from './database';
export {selectPage} from './paging';
export {openPool} from './pool';
export {containing, violates} from './statements';
