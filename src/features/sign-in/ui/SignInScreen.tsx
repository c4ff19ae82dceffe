import {useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardSafeView} from '@/components/ui/keyboard-safe-view';
import {Pressable} from '@/components/ui/pressable';
import {ScrollContent} from '@/components/ui/scroll-anchor';
import {Text} from '@/components/ui/text';
import {useNavigate} from '@/shared/navigation';
import {DawnScene} from '@/shared/ui/DawnScene';
import {useSignIn} from '../model/useSignIn';
import {PhoneStep} from './PhoneStep';
import {PinStep} from './PinStep';

// On a shorter screen, the sky above the van gives way to the form.
const TALL_SCREEN = 780;

export function SignInScreen() {
  const {challenge, lastPhone, sendCode, changeNumber} = useSignIn();
  const {open} = useNavigate();
  const insets = useSafeAreaInsets();
  const isTall = useSafeAreaFrame().height >= TALL_SCREEN;
  const scroller = useRef<ScrollView>(null);

  return (
    <KeyboardSafeView bottomInset={insets.bottom}>
      <View className="bg-brand" style={{height: insets.top}} />
      <ScrollView
        ref={scroller}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow">
        <ScrollContent scroller={scroller} className="grow">
          <View className="bg-brand">
            <View className={`px-7 ${isTall ? 'pb-11 pt-14' : 'pt-5'}`}>
              <Text role="heading" variant="display" tone="onBrand">
                Vanside
              </Text>
              <Text variant="button" weight="regular" tone="onBrandMuted">
                Your whole shift, in one place.
              </Text>
            </View>
            <DawnScene />
          </View>

          <View className="grow px-5 pb-4 pt-6">
            {challenge ? (
              <PinStep
                key={challenge.resendAt}
                challenge={challenge}
                sendCode={sendCode}
                onChangeNumber={changeNumber}
              />
            ) : (
              <PhoneStep initialPhone={lastPhone} sendCode={sendCode} />
            )}
          </View>

          <View className="items-center px-5">
            <Text variant="small" className="text-center">
              New here? Your dispatcher adds you to the roster.
            </Text>
            <Pressable
              onPress={() => open('Privacy')}
              className="-mt-2 min-h-12 justify-center px-5">
              <Text variant="label" tone="action">
                Privacy
              </Text>
            </Pressable>
          </View>
        </ScrollContent>
      </ScrollView>
      <View style={{height: insets.bottom}} />
    </KeyboardSafeView>
  );
}
