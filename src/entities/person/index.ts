export {DriverField, DriverSheet} from './ui/DriverPicker';
export {useEditLocks} from './model/useEditLocks';
export {PersonSheet} from './ui/PersonSheet';
