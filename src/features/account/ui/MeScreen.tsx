import {Button} from '@/components/ui/button';
import {useAuth, useMe} from '@/shared/auth';
import {Screen} from '@/shared/ui/Screen';

export function MeScreen() {
  const me = useMe();
  const auth = useAuth();
  return (
    <Screen title="Me" subtitle={me.name}>
      <Button variant="outline" label="Sign out" onPress={auth.signOut} />
    </Screen>
  );
}
