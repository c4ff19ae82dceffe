import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import {useState} from 'react';
import {View} from 'react-native';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {useConfirm} from '@/components/ui/confirm';
import {Sheet} from '@/components/ui/sheet';
import {Text} from '@/components/ui/text';
import {useDevice} from '@/shared/device';

interface SecretSheetProps {
  title: string;
  description: string;
  secret: string;
  onClose: () => void;
}

/** Shows a secret that the server returns only once. Closing before copying asks for confirmation. */
export function SecretSheet({secret, onClose, ...sheetProps}: SecretSheetProps) {
  const device = useDevice();
  const confirm = useConfirm();
  const [isCopied, setCopied] = useState(false);

  function copySecret() {
    device.copyText(secret);
    setCopied(true);
  }

  async function confirmClose() {
    const isConfirmed = await confirm({
      title: 'Close without copying?',
      message: "You won't be able to see it again.",
      confirmLabel: 'Close anyway',
      cancelLabel: 'Go back',
      danger: true,
    });
    if (isConfirmed) onClose();
  }

  const closeSheet = isCopied ? onClose : () => void confirmClose();
  const footer = (
    <View className="flex-row gap-3">
      <Button
        className="flex-1"
        variant={isCopied ? 'outline' : 'primary'}
        icon={isCopied ? Check : Copy}
        label={isCopied ? 'Copied' : 'Copy'}
        onPress={copySecret}
      />
      <Button
        className="flex-1"
        variant={isCopied ? 'primary' : 'outline'}
        label="Done"
        onPress={closeSheet}
      />
    </View>
  );

  return (
    <Sheet {...sheetProps} open onClose={closeSheet} footer={footer}>
      <View className="rounded-control border border-line bg-page px-3.5 py-3">
        <Text selectable variant="strong">
          {secret}
        </Text>
      </View>
      <Banner
        tone="caution"
        message="This is the only time it's shown. Treat it like a password."
      />
    </Sheet>
  );
}
