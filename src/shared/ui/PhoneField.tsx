import {getCountryCallingCode, isSupportedCountry} from 'libphonenumber-js';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {View} from 'react-native';
import {Field} from '@/components/ui/field';
import {Input, type InputProps} from '@/components/ui/input';
import {Select} from '@/components/ui/select';
import {useTheme} from '@/components/ui/theme';
import {useDevice} from '@/shared/device';
import {enterPhone, type PhoneEntry} from '@/shared/lib/phoneEntry';
import {CountrySheet} from './CountrySheet';
import {useField, type FormFieldProps} from './fields/useField';

// With less room than this for the number, it drops below the country.
const NUMBER_WIDTH = 150;

type PhoneFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Pick<InputProps, 'editable' | 'autoComplete' | 'onSubmitEditing'>;

/** A number with its country, formatted as it is typed. The form's value is E.164. */
export function PhoneField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
  ...input
}: PhoneFieldProps<Values, Output>) {
  const device = useDevice();
  const {textScale} = useTheme();
  const {text: value, error, onChange, onBlur, register} = useField(control, name);
  const [isPicking, setPicking] = useState(false);
  const [typed, setTyped] = useState(() => {
    const region = device.country();
    return enterPhone(value, isSupportedCountry(region) ? region : 'US');
  });
  // The form may have been reset or filled in since.
  const {country, text} = typed.value === value ? typed : enterPhone(value, typed.country);

  function change(entry: PhoneEntry) {
    setTyped(entry);
    onChange(entry.value);
  }

  return (
    <Field {...{label, hint, error, className}}>
      <View className="flex-row flex-wrap gap-2">
        {input.editable !== false && (
          <Select
            hideLabel
            label="Country"
            text={`${country} +${getCountryCallingCode(country)}`}
            onPress={() => setPicking(true)}
          />
        )}
        <View className="shrink grow" style={{flexBasis: NUMBER_WIDTH * textScale}}>
          <Input
            hideLabel
            label={label}
            ref={register}
            invalid={!!error}
            inputMode="tel"
            autoComplete="off"
            value={text}
            onChangeText={next => change(enterPhone(next, country, text))}
            onBlur={onBlur}
            {...input}
          />
        </View>
      </View>
      {isPicking && (
        <CountrySheet
          value={country}
          onPick={picked => change(enterPhone(text, picked))}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
