import {DawnScene} from '@/shared/ui/DawnScene';

export function SignInScreen() {
  return <DawnScene />;
}
