import {TOGGLED_KINDS, type Role, type ToggledKind} from '@vanside/contract';
import {Card} from '@/components/ui/card';
import {SwitchRow} from '@/components/ui/switch';
import {NotificationPermissionBanner} from '@/entities/notification';
import {useToggle} from '../model/useToggle';

const LABELS = {route: 'Route updates', safety: 'Safety alerts', hr: 'HR requests'};

// A role gets a switch only for the kinds that the server sends to it.
const HINTS: Record<Role, Partial<Record<ToggledKind, string>>> = {
  Driver: {
    route: 'Your route is set, changed or removed',
    safety: 'A new safety event',
    hr: 'HR answers your request',
  },
  Dispatcher: {safety: 'A driver disputes an event'},
  HR: {hr: 'A driver sends a request'},
};

function KindSwitch({kind, hint}: {kind: ToggledKind; hint?: string}) {
  return <SwitchRow label={LABELS[kind]} hint={hint} {...useToggle(kind)} />;
}

export function NotificationSwitches({role}: {role: Role}) {
  const hints = HINTS[role];
  return (
    <>
      <NotificationPermissionBanner />
      <Card divided>
        {TOGGLED_KINDS.filter(kind => kind in hints).map(kind => (
          <KindSwitch key={kind} kind={kind} hint={hints[kind]} />
        ))}
      </Card>
    </>
  );
}
