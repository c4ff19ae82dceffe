export {DriverField, DriverSheet} from './ui/DriverPicker';
export {useDriverName} from './model/useDriverName';
export {useEditLocks} from './model/useEditLocks';
export {PersonSheet} from './ui/PersonSheet';
