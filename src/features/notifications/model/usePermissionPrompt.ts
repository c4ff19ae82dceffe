import {getPermissionReason} from '@/entities/notification';
import {useDraft, useMe} from '@/shared/auth';
import {usePermission} from '@/shared/lib';

/** Gives the reason before the system prompt, once for each person on this phone. */
export function usePermissionPrompt() {
  const {role} = useMe();
  const permission = usePermission('notifications');
  const {
    draft: isAnswered,
    setDraft: setIsAnswered,
    isLoaded,
  } = useDraft('notification-prompt-answered', false);

  return {
    isOpen: isLoaded && !isAnswered && permission.state === 'askable',
    reason: getPermissionReason(role),
    dismissPrompt: () => setIsAnswered(true),
    requestPermission() {
      setIsAnswered(true);
      return permission.request();
    },
  };
}
