import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {PhoneField} from '@/shared/ui/PhoneField';
import {usePhoneStep} from '../model/usePhoneStep';
import {Step} from './Step';

interface PhoneStepProps {
  initialPhone: string;
  sendCode: (phone: string) => Promise<void>;
}

export function PhoneStep({initialPhone, sendCode}: PhoneStepProps) {
  const {control, notice, failure, isSubmitting, submit} = usePhoneStep(initialPhone, sendCode);
  return (
    <Step title="Sign in" description="Use the phone number your employer has on file.">
      {!!notice && !failure && <Banner message={notice} />}
      <PhoneField
        control={control}
        name="phone"
        label="Phone number"
        autoComplete="tel"
        onSubmitEditing={isSubmitting ? undefined : () => submit()}
      />
      {!!failure && <Banner tone="danger" message={failure} />}
      <Button label="Send code" busy={isSubmitting} onPress={submit} />
    </Step>
  );
}
