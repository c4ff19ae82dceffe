import {FlashList} from '@shopify/flash-list';
import {countOf} from '@vanside/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {Keyboard, View} from 'react-native';
import {Button} from '@/components/ui/button';
import {Icon} from '@/components/ui/icon';
import {Pressable} from '@/components/ui/pressable';
import {Spinner} from '@/components/ui/spinner';
import {Text} from '@/components/ui/text';
import {shadows} from '@/components/ui/theme';
import {useFleetClock} from '@/shared/lib';
import {ListCell} from '@/shared/ui/ListCell';
import type {Conversation} from '../model/useConversation';
import {MessageBubble} from './MessageBubble';

function DaySeparator({date}: {date: string}) {
  const clock = useFleetClock();
  return (
    <Text variant="overline" className="pb-2.5 pt-1.5 text-center">
      {clock.day(date, 'ddd, MMM D')}
    </Text>
  );
}

/** The height is fixed, because resizing the list header would shift the visible messages. */
function OlderPageStatus({history}: Pick<Conversation, 'history'>) {
  return (
    <View className="h-12 items-center justify-center">
      {history.olderPageStatus === 'pending' && <Spinner label="Loading older messages" />}
      {history.olderPageStatus === 'error' && (
        <Button
          variant="ghost"
          size="medium"
          label="Load older messages"
          onPress={history.loadOlderPage}
        />
      )}
    </View>
  );
}

function ScrollToEndButton({scroll}: Pick<Conversation, 'scroll'>) {
  const hasNewMessages = scroll.newMessageCount > 0;
  const countLabel = countOf(scroll.newMessageCount, 'new message');
  return (
    <Pressable
      aria-label={hasNewMessages ? countLabel : 'Go to the latest message'}
      onPress={scroll.scrollToEnd}
      style={shadows.floating}
      className={`absolute bottom-3 min-h-12 flex-row items-center gap-1.5 rounded-full px-3.5 ${hasNewMessages ? 'self-center bg-highlight' : 'right-5 bg-card'}`}>
      <Icon as={ArrowDown} size={20} tone={hasNewMessages ? 'onHighlight' : 'action'} />
      {hasNewMessages && (
        <Text variant="label" tone="onHighlight" className="pr-1">
          {countLabel}
        </Text>
      )}
    </Pressable>
  );
}

export function MessageList({rows, history, scroll, matchIndex}: Conversation) {
  const hasMatch = matchIndex !== undefined;
  return (
    <View role="log" aria-label="Conversation" className="flex-1">
      <FlashList
        // `initialScrollIndex` applies only on mount, so the list remounts once the match loads.
        key={hasMatch ? 'match' : 'latest'}
        initialScrollIndex={hasMatch ? Math.max(matchIndex - 1, 0) : undefined}
        {...scroll.listProps}
        data={rows}
        keyExtractor={row => row.key}
        CellRendererComponent={ListCell}
        getItemType={row => (row.type === 'bubble' && row.photo ? 'photo' : row.type)}
        renderItem={({item: row, index}) =>
          row.type === 'day' ? (
            <DaySeparator date={row.date} />
          ) : (
            <MessageBubble bubble={row} isHighlighted={index === matchIndex} />
          )
        }
        ListHeaderComponent={<OlderPageStatus history={history} />}
        onStartReached={history.loadOlderPage}
        onStartReachedThreshold={1}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
      {!scroll.isAtEnd && <ScrollToEndButton scroll={scroll} />}
    </View>
  );
}
