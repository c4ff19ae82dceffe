import {AssignSheet, HandOverSheet} from '@/entities/assignment';
import {PersonSheet} from '@/entities/person';
import {DateSheet} from '@/shared/ui/DateSheet';
import type {Roster} from '../model/useRoster';
import {ImportSheet} from './ImportSheet';

export function RosterSheets({roster}: {roster: Roster}) {
  const {sheet, setSheet, today, date, showDay} = roster;
  const close = () => setSheet(undefined);
  if (!sheet) return null;

  switch (sheet.kind) {
    case 'add':
      return <PersonSheet onClose={close} />;
    case 'import':
      return <ImportSheet onClose={close} />;
    case 'day':
      return (
        <DateSheet
          open
          title="Choose a day"
          today={today}
          min={today}
          value={date}
          onPick={showDay}
          onClose={close}
        />
      );
    case 'assign':
      return <AssignSheet driver={sheet.entry} date={date} onClose={close} />;
    case 'handOver': {
      const route = sheet.entry.assignment;
      return (
        route && <HandOverSheet driver={sheet.entry} date={date} route={route} onClose={close} />
      );
    }
  }
}
