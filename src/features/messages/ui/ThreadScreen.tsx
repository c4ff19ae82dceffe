import type {ThreadAddress} from '@/entities/message';
import type {ScreenParams} from '@/shared/navigation';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useComposer} from '../model/useComposer';
import {useConversation} from '../model/useConversation';
import {useThread} from '../model/useThread';
import {CallButton} from './CallButton';
import {Composer} from './Composer';
import {EmptyThread} from './EmptyThread';
import {MessageList} from './MessageList';
import {QuickActions} from './QuickActions';
import {ThreadNotice} from './ThreadNotice';

interface ConversationScreenProps {
  threadState: ReturnType<typeof useThread>;
  address: ThreadAddress;
  prefill?: string;
  matchSeq?: number;
}

function ConversationScreen({threadState, address, prefill, matchSeq}: ConversationScreenProps) {
  const {query, thread, header, waiveReply} = threadState;
  const conversation = useConversation(address, thread, matchSeq);
  const composer = useComposer({address, prefill, onQueued: conversation.scroll.scrollToEnd});

  return (
    <Screen
      title={header.title ?? 'Messages'}
      subtitle={header.subtitle}
      scroll={false}
      actions={<CallButton variant="header" name={header.title} phone={header.phone} />}
      top={<ThreadNotice kind={address.kind} thread={thread} />}
      footer={<Composer composer={composer} />}>
      {conversation.rows.length > 0 ? (
        <MessageList {...conversation} />
      ) : (
        <EmptyThread kind={address.kind} query={thread ? conversation.history.query : query} />
      )}
      {composer.isEmpty && <QuickActions composer={composer} onWaiveReply={waiveReply} />}
    </Screen>
  );
}

export function ThreadScreen({draft, matchSeq, ...target}: ScreenParams['Thread']) {
  const threadState = useThread(target);
  const {address, query} = threadState;

  if (!address) {
    // `data` is cleared so that a cached thread that now returns 404 shows the error.
    return (
      <Screen title="Messages">
        <QueryView query={{...query, data: undefined}}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <ConversationScreen
      threadState={threadState}
      address={address}
      prefill={draft}
      matchSeq={matchSeq}
    />
  );
}
