import {countOf, type Fleet} from '@vanside/contract';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import Timer from 'lucide-react-native/icons/timer';
import {phoneInWords} from '@/shared/lib';
import {NumberField, TextField} from '@/shared/ui/fields';
import {PhoneField} from '@/shared/ui/PhoneField';
import {SettingRow} from './SettingRow';

export function DispatchPhone({dispatchPhone}: Fleet) {
  return (
    <SettingRow
      icon={Phone}
      title="Dispatch phone"
      description="Drivers reach this number when they tap Call dispatch."
      current={dispatchPhone && phoneInWords(dispatchPhone)}
      values={{dispatchPhone}}>
      {control => <PhoneField control={control} name="dispatchPhone" label="Phone number" />}
    </SettingRow>
  );
}

export function LeadTime({leadMinutes}: Fleet) {
  return (
    <SettingRow
      icon={Timer}
      title="Lead time"
      description="Route files give the time a van departs. Shifts in your next import start this much earlier."
      current={leadMinutes === null ? null : `${countOf(leadMinutes, 'minute')} before departure`}
      values={{leadMinutes}}>
      {control => (
        <NumberField control={control} name="leadMinutes" label="Minutes before departure" />
      )}
    </SettingRow>
  );
}

export function PayrollSite({payrollUrl}: Fleet) {
  return (
    <SettingRow
      icon={Globe}
      title="Payroll site"
      description="Drivers get a link to this site beside their pay days."
      current={payrollUrl}
      values={{payrollUrl}}>
      {control => (
        <TextField
          control={control}
          name="payrollUrl"
          label="Web address"
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </SettingRow>
  );
}

export function AdpExport({payrollCompanyCode, payrollLeaveCode, payrollLeaveHours}: Fleet) {
  const leaveDay = `${countOf(payrollLeaveHours, 'hour')} in a leave day`;
  return (
    <SettingRow
      icon={FileSpreadsheet}
      title="ADP export"
      description="Whoever runs your payroll has these codes."
      current={payrollCompanyCode && `${payrollCompanyCode} · ${leaveDay}`}
      values={{payrollCompanyCode, payrollLeaveCode, payrollLeaveHours}}>
      {control => (
        <>
          <TextField
            control={control}
            name="payrollCompanyCode"
            label="Company code"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="payrollLeaveCode"
            label="Leave code"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <NumberField
            decimal
            control={control}
            name="payrollLeaveHours"
            label="Hours in a leave day"
          />
        </>
      )}
    </SettingRow>
  );
}
