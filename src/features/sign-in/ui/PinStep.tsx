import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler, Platform, View} from 'react-native';
import {Button} from '@/components/ui/button';
import {Text} from '@/components/ui/text';
import {phoneInWords} from '@/shared/lib';
import {usePinStep} from '../model/usePinStep';
import type {Challenge} from '../model/useSignIn';
import {PinBoxes} from './PinBoxes';
import {Step} from './Step';

/** Android's back button would otherwise close the app, as both steps are one screen. */
function useAndroidBack(goBack: () => void) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        goBack();
        return true;
      });
      return () => listener.remove();
    }, [goBack]),
  );
}

interface PinStepProps {
  challenge: Challenge;
  sendCode: (phone: string) => Promise<void>;
  onChangeNumber: () => void;
}

export function PinStep({challenge, sendCode, onChangeNumber}: PinStepProps) {
  const step = usePinStep(challenge, sendCode);
  const number = phoneInWords(challenge.phone);
  useAndroidBack(onChangeNumber);

  return (
    <Step
      title="Enter your code"
      description={
        challenge.codeSent
          ? `We texted it to ${number}.`
          : `It's too soon for a new code. Use the last one we texted to ${number}.`
      }>
      <PinBoxes pin={step.pin} error={step.failure} onChange={step.enter} />
      <Button
        label="Sign in"
        busy={step.isChecking}
        disabled={!step.isComplete}
        onPress={step.submit}
      />
      <View className="-mx-3 -mt-2 flex-row flex-wrap items-center justify-between">
        {step.resendWait ? (
          <Text tone="muted" className="px-3">
            Resend in {step.resendWait}
          </Text>
        ) : (
          <Button variant="ghost" size="medium" label="Resend code" onPress={step.resend} />
        )}
        <Button variant="ghost" size="medium" label="Change number" onPress={onChangeNumber} />
      </View>
    </Step>
  );
}
