import {NavigationRouteContext} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {use} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {Icon} from '@/components/ui/icon';
import {Pressable} from '@/components/ui/pressable';
import {Text} from '@/components/ui/text';
import {tints} from '@/components/ui/theme';
import {SessionContext, useIsOnline, useSession} from '@/shared/auth';
import {preventSegmentBreaks} from '@/shared/lib/lineBreaks';
import {useNavigate} from '@/shared/navigation';

function useStripState() {
  const {outbox, profile} = useSession();
  const isOnline = useIsOnline();
  const unsent = useStore(outbox.view, ({items}) => (isOnline ? 0 : items.length));
  const parked = useStore(outbox.view, ({items}) => items.filter(item => item.parkedReason).length);
  const updated = useStore(profile.store, ({clock, heardAt}) =>
    isOnline ? '' : clock.timeOrDayOf(heardAt),
  );
  const segments = [
    !isOnline && `Offline · updated ${updated}`,
    unsent > parked && `${unsent - parked} waiting to send`,
    parked > 0 && `${parked} couldn't be sent`,
  ];
  return {
    label: preventSegmentBreaks(segments.filter(Boolean).join(' · ')),
    hasWork: unsent + parked > 0,
    isAlarm: parked > 0,
  };
}

function SessionStrip() {
  const {label, hasWork, isAlarm} = useStripState();
  const {open} = useNavigate();
  const isOnOutbox = use(NavigationRouteContext)?.name === 'Outbox';
  if (!label) return null;

  const tone = isAlarm ? 'danger' : 'caution';
  const layout = `flex-row items-center gap-2 px-5 py-1.5 ${tints[tone]}`;
  const content = (
    <>
      <Icon as={isAlarm ? CircleAlert : CloudOff} size={18} tone={tone} />
      <View aria-live="polite" className="flex-1">
        <Text variant="small" tone={tone}>
          {label}
        </Text>
      </View>
    </>
  );

  if (!hasWork || isOnOutbox) return <View className={layout}>{content}</View>;
  return (
    <Pressable onPress={() => open('Outbox')} className={`min-h-12 ${layout}`}>
      {content}
      <Icon as={ChevronRight} size={18} tone={tone} />
    </Pressable>
  );
}

/** Says when the app is offline, how old its data is and what has not been sent. */
export function OfflineStrip() {
  return use(SessionContext) && <SessionStrip />;
}
