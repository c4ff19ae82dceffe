import {REQUEST_TYPES, limits} from '@vanside/contract';
import Lock from 'lucide-react-native/icons/lock';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {SegmentedControl} from '@/components/ui/segmented-control';
import type {ScreenParams} from '@/shared/navigation';
import {TextField} from '@/shared/ui/fields';
import {Screen} from '@/shared/ui/Screen';
import {REQUEST_TYPE_DISPLAY} from '../model/requestTypes';
import {useNewRequest} from '../model/useNewRequest';
import {NetworkErrorBanner} from './NetworkErrorBanner';
import {CallOutDateField, TimeOffDateFields} from './RequestDateFields';

const TYPE_OPTIONS = REQUEST_TYPES.map(type => ({
  value: type,
  label: REQUEST_TYPE_DISPLAY[type].label,
}));

/** With the `type` param, the form is fixed to that type and hides the type selector. */
export function NewRequestScreen({type: fixedType}: ScreenParams['NewRequest']) {
  const form = useNewRequest(fixedType);
  const typeDisplay = REQUEST_TYPE_DISPLAY[form.type];

  return (
    <Screen
      title={fixedType ? typeDisplay.label : 'New request'}
      footer={
        <>
          {form.hasNetworkError && <NetworkErrorBanner mayHaveArrived={form.mayHaveArrived} />}
          {!!form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
          <Button
            label={typeDisplay.submitLabel}
            busy={form.isSubmitting}
            onPress={form.submitRequest}
          />
        </>
      }>
      {!fixedType && (
        <SegmentedControl
          label="Type"
          options={TYPE_OPTIONS}
          value={form.type}
          onChange={form.selectType}
        />
      )}
      <Banner tone="action" icon={Lock} message={typeDisplay.privacyNotice} />
      {form.type === 'TimeOff' && <TimeOffDateFields form={form} />}
      {form.type === 'CallOut' && <CallOutDateField form={form} />}
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder={typeDisplay.reasonPlaceholder}
        multiline
        lines={form.type === 'Concern' ? 7 : 4}
        counter={limits.noteChars}
      />
    </Screen>
  );
}
