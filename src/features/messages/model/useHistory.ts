import {useMutation, useQuery} from '@tanstack/react-query';
import type {Message} from '@vanside/contract';
import {useEffect} from 'react';
import {useSession} from '@/shared/auth';
import {getHistoryOptions, loadMessagesBefore, trimHistory} from './history';

const NO_MESSAGES: Message[] = [];

/** A thread's messages. Older pages load on request, or automatically down to `requiredSeq`. */
export function useHistory(threadId = '', requiredSeq = Infinity) {
  const session = useSession();
  const query = useQuery({...getHistoryOptions(session.api, threadId), enabled: !!threadId});
  const {mutate: loadPageBefore, status: olderPageStatus} = useMutation({
    mutationFn: (seq: number) => loadMessagesBefore(session, threadId, seq),
  });
  const messages = query.data ?? NO_MESSAGES;
  const firstSeq = messages[0]?.seq ?? 1;

  useEffect(() => {
    if (firstSeq > requiredSeq) loadPageBefore(firstSeq);
  }, [firstSeq, requiredSeq, loadPageBefore]);

  useEffect(() => () => trimHistory(session, threadId), [session, threadId]);

  function loadOlderPage() {
    if (firstSeq > 1 && olderPageStatus !== 'pending') loadPageBefore(firstSeq);
  }

  return {query, messages, olderPageStatus, loadOlderPage};
}
