export {App} from './App';
export {runBackgroundSync} from './backgroundSync';
