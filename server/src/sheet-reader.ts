// The entry point of the processes that read import files.
export {readTable as default} from './features/imports/tables/read-table';
