import {countOf, isStaff, type Me} from '@vanside/contract';
import type {LucideIcon} from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Phone from 'lucide-react-native/icons/phone';
import Plug from 'lucide-react-native/icons/plug';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import {Card} from '@/components/ui/card';
import {IconTile} from '@/components/ui/icon-tile';
import {ListRow} from '@/components/ui/list-row';
import {PayrollSiteRow} from '@/entities/payroll';
import {phoneInWords, useCall} from '@/shared/lib';
import {useNavigate} from '@/shared/navigation';
import {useOutboxItems} from '@/shared/outbox';

interface ShortcutProps {
  icon: LucideIcon;
  tone?: 'caution' | 'danger';
  title: string;
  subtitle?: string;
  onPress: () => void;
}

export function Shortcut({icon, tone, ...row}: ShortcutProps) {
  return <ListRow chevron leading={<IconTile icon={icon} tone={tone} />} {...row} />;
}

/** The screens and the call that this person's role reaches from Me. */
export function WorkShortcuts({me: {role, fleet}}: {me: Me}) {
  const {open} = useNavigate();
  const call = useCall();
  const unsent = useOutboxItems().length;
  const {dispatchPhone, payrollUrl} = fleet;

  return (
    <Card divided>
      {unsent > 0 && (
        <Shortcut
          icon={CloudUpload}
          tone="caution"
          title="Waiting to send"
          subtitle={countOf(unsent, 'item')}
          onPress={() => open('Outbox')}
        />
      )}
      {role !== 'Dispatcher' && !!dispatchPhone && (
        <Shortcut
          icon={Phone}
          title="Call dispatch"
          subtitle={phoneInWords(dispatchPhone)}
          onPress={() => call(dispatchPhone)}
        />
      )}
      {role === 'Driver' && (
        <Shortcut
          icon={Wallet}
          title="Pay days"
          subtitle="The days that payroll sees"
          onPress={() => open('PayDays')}
        />
      )}
      {role === 'Driver' && !!payrollUrl && <PayrollSiteRow url={payrollUrl} />}
      {role === 'HR' && (
        <Shortcut
          icon={ClipboardCheck}
          title="Reviews"
          subtitle="Inspections, bags, safety, scores"
          onPress={() => open('Reviews')}
        />
      )}
      {isStaff(role) && (
        <Shortcut
          icon={Wallet}
          title="Payroll"
          subtitle="Preview and share a pay period"
          onPress={() => open('Payroll')}
        />
      )}
      {isStaff(role) && (
        <Shortcut
          icon={Settings}
          title="Fleet settings"
          subtitle="Dispatch, bag types and payroll"
          onPress={() => open('FleetSettings')}
        />
      )}
      {isStaff(role) && (
        <Shortcut
          icon={Plug}
          title="Connections"
          subtitle="Routing, safety and payroll"
          onPress={() => open('Connections')}
        />
      )}
      {isStaff(role) && (
        <Shortcut
          icon={ScrollText}
          title="Change log"
          subtitle="Who changed what, and when"
          onPress={() => open('ChangeLog')}
        />
      )}
    </Card>
  );
}
