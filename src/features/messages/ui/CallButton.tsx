import Phone from 'lucide-react-native/icons/phone';
import {IconButton} from '@/components/ui/icon-button';
import {useCall} from '@/shared/lib';

interface CallButtonProps {
  name?: string;
  phone?: string | null;
  variant?: 'header';
  className?: string;
}

export function CallButton({name, phone, ...buttonProps}: CallButtonProps) {
  const callPhone = useCall();
  if (!phone) return null;
  return (
    <IconButton
      icon={Phone}
      label={`Call ${name}`}
      onPress={() => callPhone(phone)}
      {...buttonProps}
    />
  );
}
