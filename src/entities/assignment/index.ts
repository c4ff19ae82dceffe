export type {DriverDay} from './model/driverDay';
export {AssignSheet} from './ui/AssignSheet';
export {HandOverSheet} from './ui/HandOverSheet';
