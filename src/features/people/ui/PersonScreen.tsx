import type {RouteResponse, routes} from '@vanside/contract';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {IconButton} from '@/components/ui/icon-button';
import {Text} from '@/components/ui/text';
import {PersonSheet} from '@/entities/person';
import {useFleetClock} from '@/shared/lib';
import type {ScreenParams} from '@/shared/navigation';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useAccess} from '../model/useAccess';
import {usePerson} from '../model/usePerson';
import {ContactCard} from './ContactCard';
import {RecordLinks} from './RecordLinks';
import {UpcomingRoutes} from './UpcomingRoutes';

function PersonPage({person}: {person: RouteResponse<typeof routes.getPerson>}) {
  const {active, role, signInLockedUntil} = person;
  const clock = useFleetClock();
  const {lockReason, isChanging, deactivatePerson, reactivatePerson, clearLock} = useAccess(person);

  return (
    <>
      {!!signInLockedUntil && (
        <Banner
          tone="caution"
          icon={Lock}
          title={`Sign-in is locked until ${clock.timeOf(signInLockedUntil)}`}
          message="Too many wrong codes were entered for this number."
          action={{label: 'Clear the lock', onPress: clearLock}}
        />
      )}
      <ContactCard person={person} />
      {active && role === 'Driver' && <UpcomingRoutes driver={person} />}
      <RecordLinks person={person} />
      {lockReason ? (
        <Text variant="small" className="text-center">
          {lockReason}
        </Text>
      ) : (
        <Button
          variant={active ? 'outline' : 'primary'}
          tone="danger"
          label={active ? 'Deactivate' : 'Reactivate'}
          busy={isChanging}
          onPress={active ? deactivatePerson : reactivatePerson}
        />
      )}
    </>
  );
}

export function PersonScreen({id}: ScreenParams['Person']) {
  const query = usePerson(id);
  const person = query.data;
  const [isEditing, setEditing] = useState(false);

  return (
    <Screen
      title={person?.name ?? 'Person'}
      subtitle={person?.role}
      onRefresh={query.refetch}
      actions={
        person && (
          <IconButton
            variant="header"
            icon={Pencil}
            label="Edit details"
            onPress={() => setEditing(true)}
          />
        )
      }>
      <QueryView query={query}>{loaded => <PersonPage person={loaded} />}</QueryView>
      {isEditing && person && <PersonSheet person={person} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
