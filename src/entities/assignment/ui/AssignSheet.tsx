import {timeInWords} from '@vanside/contract';
import {View} from 'react-native';
import {Banner} from '@/components/ui/banner';
import {useFleetClock} from '@/shared/lib';
import {DateField, TextField, TimeField} from '@/shared/ui/fields';
import {FormSheet} from '@/shared/ui/FormSheet';
import type {DriverDay} from '../model/driverDay';
import {useAssignForm} from '../model/useAssignForm';
import {RouteActions} from './RouteActions';
import {Suggestions} from './Suggestions';

const HALF = 'grow basis-36';
const asCode = {autoCapitalize: 'characters', autoCorrect: false} as const;

/** Changes the day's route, or assigns one when given none. */
export function AssignSheet({onClose, ...day}: DriverDay & {onClose: () => void}) {
  const {driver, date, route} = day;
  const clock = useFleetClock();
  const {control, suggestions, cautions, ...form} = useAssignForm(day, onClose);

  return (
    <FormSheet
      form={form}
      title={route ? 'Change route' : 'Assign a route'}
      description={route ? `${driver.name} · ${clock.day(date, 'ddd, MMM D')}` : driver.name}
      submitLabel={route ? 'Save route' : 'Assign route'}>
      {cautions.length > 0 && <Banner tone="caution" message={cautions.join(' ')} />}
      {route && <RouteActions {...day} route={route} onDone={onClose} />}
      <View className="flex-row flex-wrap gap-3">
        <TextField
          {...asCode}
          control={control}
          name="routeCode"
          label="Route code"
          className={HALF}
        />
        {!route && (
          <DateField
            control={control}
            name="date"
            label="Day"
            today={clock.today}
            min={clock.today}
            className="grow basis-44"
          />
        )}
      </View>
      <TextField control={control} name="station" label="Station" autoCorrect={false} />
      <Suggestions
        control={control}
        name="station"
        label="Recent stations"
        values={suggestions?.stations}
      />
      <TimeField control={control} name="shiftStart" label="Shift start" />
      <Suggestions
        control={control}
        name="shiftStart"
        label="Recent times"
        values={suggestions?.shiftStarts}
        inWords={timeInWords}
      />
      <TextField {...asCode} control={control} name="vanId" label="Van" placeholder="Optional" />
      <Suggestions control={control} name="vanId" label="Free vans" values={suggestions?.vanIds} />
      <View className="flex-row flex-wrap gap-3">
        <TextField
          {...asCode}
          control={control}
          name="wave"
          label="Wave"
          placeholder="Optional"
          className={HALF}
        />
        <TextField
          {...asCode}
          control={control}
          name="staging"
          label="Staging"
          placeholder="Optional"
          className={HALF}
        />
      </View>
    </FormSheet>
  );
}
