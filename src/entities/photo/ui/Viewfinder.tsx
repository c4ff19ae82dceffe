import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import {View} from 'react-native';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {IconButton} from '@/components/ui/icon-button';
import {Pressable} from '@/components/ui/pressable';
import {useDevice, type LocalFile} from '@/shared/device';
import {ErrorState} from '@/shared/ui/ErrorState';
import {useCamera} from '../model/useCamera';
import {Photo} from './Photo';

function Shutter({disabled, onPress}: {disabled: boolean; onPress: () => void}) {
  return (
    <Pressable
      aria-label="Take photo"
      disabled={disabled}
      onPress={onPress}
      className={`h-[88px] w-[88px] rounded-full border-4 border-white p-1 ${disabled ? 'opacity-40' : ''}`}>
      <View className="flex-1 rounded-full bg-white" />
    </Pressable>
  );
}

export function Viewfinder({onPhoto}: {onPhoto: (photo: LocalFile) => unknown}) {
  const {CameraSurface} = useDevice();
  const {surface, photo, error, torch, ...camera} = useCamera(onPhoto);

  if (camera.hasFailed) {
    return (
      <ErrorState
        title="The camera didn't start"
        message="Close any other app that is using it, then try again."
        onRetry={camera.restart}
      />
    );
  }

  return (
    <>
      <View className="flex-1 justify-end overflow-hidden">
        <CameraSurface {...surface} />
        {photo && (
          <Photo
            source={photo}
            label="Your photo"
            fit="contain"
            className="absolute inset-0 bg-black"
          />
        )}
        <View className="px-5 pb-3">{!!error && <Banner tone="danger" message={error} />}</View>
      </View>
      <View className="min-h-32 flex-row items-center gap-3 px-5">
        {photo ? (
          <>
            <Button className="flex-1" variant="outline" label="Retake" onPress={camera.retake} />
            <Button className="flex-1" label="Use photo" onPress={camera.acceptPhoto} />
          </>
        ) : (
          <>
            <View className="flex-1 items-center">
              {camera.hasTorch && (
                <IconButton
                  role="switch"
                  aria-checked={torch}
                  label="Flashlight"
                  icon={torch ? Flashlight : FlashlightOff}
                  variant={torch ? 'filled' : 'tinted'}
                  className="h-14 w-14 rounded-full"
                  onPress={camera.toggleTorch}
                />
              )}
            </View>
            <Shutter disabled={!camera.canCapture} onPress={camera.capturePhoto} />
            <View className="flex-1" />
          </>
        )}
      </View>
    </>
  );
}
