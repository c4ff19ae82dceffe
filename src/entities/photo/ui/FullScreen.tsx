import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {Keyboard, Modal, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '@/components/ui/icon-button';
import {KitProvider} from '@/components/ui/kit-provider';
import {Text} from '@/components/ui/text';
import {useTheme} from '@/components/ui/theme';

interface FullScreenProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A dark layer over the whole app, by day too, so that nothing competes with the picture. */
export function FullScreen({title, onClose, children}: FullScreenProps) {
  const {top, bottom} = useSafeAreaInsets();
  const {appTextScale} = useTheme();

  return (
    <Modal aria-label={title} transparent onShow={Keyboard.dismiss} onRequestClose={onClose}>
      <KitProvider appearance="dark" textScale={appTextScale}>
        <View className="flex-1 bg-black" style={{paddingTop: top, paddingBottom: bottom}}>
          <View className="flex-row items-center py-1.5 pl-2.5 pr-[58px]">
            <IconButton variant="header" icon={X} label="Close" onPress={onClose} />
            <Text role="heading" variant="button" tone="ink" className="flex-1 text-center">
              {title}
            </Text>
          </View>
          {children}
        </View>
      </KitProvider>
    </Modal>
  );
}
