import {TOGGLED_KINDS, type Role, type ToggledKind} from '@vanside/contract';
import {Card} from '@/components/ui/card';
import {SwitchRow} from '@/components/ui/switch';
import {useToggle} from '../model/useToggle';

const LABELS = {route: 'Route updates', safety: 'Safety alerts', hr: 'HR requests'};

// A role gets a switch for each kind that it can be sent.
const HINTS: Record<Role, Partial<Record<ToggledKind, string>>> = {
  Driver: {
    route: 'Your route is set or changed',
    safety: 'A new safety event',
    hr: 'HR answers your request',
  },
  Dispatcher: {safety: 'A driver disputes an event'},
  HR: {safety: 'A driver disputes an event', hr: 'A driver sends a request'},
};

function KindSwitch({kind, hint}: {kind: ToggledKind; hint?: string}) {
  return <SwitchRow label={LABELS[kind]} hint={hint} {...useToggle(kind)} />;
}

export function NotificationSwitches({role}: {role: Role}) {
  const hints = HINTS[role];
  return (
    <Card divided>
      {TOGGLED_KINDS.filter(kind => kind in hints).map(kind => (
        <KindSwitch key={kind} kind={kind} hint={hints[kind]} />
      ))}
    </Card>
  );
}
