import {DELETE_CONFIRMATION, isStaff} from '@vanside/contract';
import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {Input} from '@/components/ui/input';
import {Screen} from '@/shared/ui/Screen';
import {useDeleteAccount} from '../model/useDeleteAccount';
import {TopicCard} from './TopicCard';

const FOR_DRIVERS = {
  goes: 'Your name and phone number, messages and photos, requests, scores, safety events and clips, unsigned documents, locations and notifications, and all that Vanside keeps for you on this phone, sent or not.',
  stays:
    'Documents you signed stay with their signature, under "Former driver". Inspections, bag orders, past routes and the dates of approved leave stay without your name.',
};

const FOR_STAFF = {
  goes: 'Your name, phone number and notifications, and all that Vanside keeps for you on this phone, sent or not.',
  stays: 'The messages, documents and decisions you wrote stay, under "Former staff".',
};

export function DeleteAccountScreen() {
  const {role, typed, setTyped, isConfirmed, isDeleting, failure, deleteAccount} =
    useDeleteAccount();
  const {goes, stays} = isStaff(role) ? FOR_STAFF : FOR_DRIVERS;

  return (
    <Screen
      title="Delete account"
      subtitle="This can't be undone"
      footer={
        <>
          {!!failure && <Banner tone="danger" message={failure} />}
          <Button
            variant="danger"
            label="Delete my account"
            disabled={!isConfirmed}
            busy={isDeleting}
            onPress={deleteAccount}
          />
        </>
      }>
      <TopicCard icon={Eraser} tone="danger" title="What goes" text={goes} />
      <TopicCard icon={Archive} title="What your employer keeps" text={stays} />
      <Input
        label={`Type ${DELETE_CONFIRMATION} to confirm`}
        hint="You'll be signed out, and won't be able to sign in again."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        className="mt-1"
      />
    </Screen>
  );
}
