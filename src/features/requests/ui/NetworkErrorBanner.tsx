import CloudOff from 'lucide-react-native/icons/cloud-off';
import {Banner} from '@/components/ui/banner';
import {useMe} from '@/shared/auth';
import {useCall} from '@/shared/lib';

const UNSENT_TEXT = {
  title: 'Nothing was sent',
  message: "This needs a connection. Your text is saved. If it can't wait, call dispatch.",
};

const UNCONFIRMED_TEXT = {
  title: 'This may not have been sent',
  message: "Send it again; it won't arrive twice. If it can't wait, call dispatch.",
};

export function NetworkErrorBanner({mayHaveArrived}: {mayHaveArrived: boolean}) {
  const {dispatchPhone} = useMe().fleet;
  const callNumber = useCall();
  const text = mayHaveArrived ? UNCONFIRMED_TEXT : UNSENT_TEXT;
  const action = dispatchPhone
    ? {label: 'Call dispatch', onPress: () => callNumber(dispatchPhone)}
    : undefined;
  return <Banner tone="danger" icon={CloudOff} {...text} action={action} />;
}
