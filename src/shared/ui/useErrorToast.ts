import {useToast} from '@/components/ui/toast';
import {messageOf} from '@/shared/api';

/** Returns an error handler that shows the error's user-facing message. */
export function useErrorToast() {
  const showToast = useToast();
  return (error: unknown) => showToast(messageOf(error), {tone: 'danger'});
}
