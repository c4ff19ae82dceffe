export type {DriverDay} from './model/driverDay';
export {formatWave} from './model/formatWave';
export {AssignSheet} from './ui/AssignSheet';
export {HandOverSheet} from './ui/HandOverSheet';
