export {CheckboxGroupField} from './CheckboxGroupField';
export {ChoiceField} from './ChoiceField';
export {DateField} from './DateField';
export {NumberField} from './NumberField';
export {PickerField} from './PickerField';
export {SwitchField} from './SwitchField';
export {TextField} from './TextField';
export {TimeField} from './TimeField';
