export type {DriverDay} from './model/driverDay';
export {routeSummary} from './model/words';
export {AssignSheet} from './ui/AssignSheet';
export {HandOverSheet} from './ui/HandOverSheet';
