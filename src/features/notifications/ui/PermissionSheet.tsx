import BellRing from 'lucide-react-native/icons/bell-ring';
import {View} from 'react-native';
import {Button} from '@/components/ui/button';
import {Sheet} from '@/components/ui/sheet';
import {Text} from '@/components/ui/text';
import {RoadSignArt} from '@/shared/ui/RoadSignArt';
import {usePermissionPrompt} from '../model/usePermissionPrompt';

export function PermissionSheet() {
  const {isOpen, reason, dismissPrompt, requestPermission} = usePermissionPrompt();

  return (
    <Sheet
      open={isOpen}
      title="Turn on notifications?"
      onClose={dismissPrompt}
      footer={
        <>
          <Button label="Turn on notifications" onPress={requestPermission} />
          <Button label="Not now" variant="outline" onPress={dismissPrompt} />
        </>
      }>
      <Text>{reason}</Text>
      <View className="items-center py-2">
        <RoadSignArt icon={BellRing} tone="action" />
      </View>
    </Sheet>
  );
}
