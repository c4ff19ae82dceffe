import {countries} from 'countries-list';
import {getCountryCallingCode, isSupportedCountry, type CountryCode} from 'libphonenumber-js';
import {useMemo} from 'react';
import {PickerSheet} from './PickerSheet';

function countriesStartingWith(first: CountryCode) {
  return Object.entries(countries)
    .flatMap(([value, {name}]) =>
      isSupportedCountry(value)
        ? {value, label: name, description: `${value} +${getCountryCallingCode(value)}`}
        : [],
    )
    .sort(
      (a, b) =>
        Number(b.value === first) - Number(a.value === first) || a.label.localeCompare(b.label),
    );
}

interface CountrySheetProps {
  value: CountryCode;
  onPick: (country: CountryCode) => void;
  onClose: () => void;
}

export function CountrySheet(props: CountrySheetProps) {
  const options = useMemo(() => countriesStartingWith(props.value), [props.value]);
  return (
    <PickerSheet
      open
      title="Country"
      searchPlaceholder="Country or code"
      options={options}
      {...props}
    />
  );
}
