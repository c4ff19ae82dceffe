export {DriverField, DriverSheet} from './ui/DriverPicker';
