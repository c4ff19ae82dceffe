import Megaphone from 'lucide-react-native/icons/megaphone';
import {View} from 'react-native';
import {Icon} from '@/components/ui/icon';
import {ProgressBar} from '@/components/ui/progress-bar';
import {Text} from '@/components/ui/text';
import {shadows} from '@/components/ui/theme';
import {useToast} from '@/components/ui/toast';
import {PhotoButton} from '@/entities/photo';
import {useDevice} from '@/shared/device';
import type {Bubble} from '../model/timeline';
import {BubbleCaption} from './BubbleCaption';
import {MessageBody} from './MessageBody';

const OUTGOING_STYLE = {
  row: 'items-end pl-16 pr-5',
  background: 'bg-action',
  lastCorner: 'rounded-br-[5px]',
  textTone: 'onAction',
  accentTone: 'onAction',
} as const;

const INCOMING_STYLE = {
  row: 'items-start pl-5 pr-16',
  background: 'bg-card',
  lastCorner: 'rounded-bl-[5px]',
  textTone: 'ink',
  accentTone: 'action',
} as const;

interface MessageBubbleProps {
  bubble: Bubble;
  isHighlighted: boolean;
}

export function MessageBubble({bubble, isHighlighted}: MessageBubbleProps) {
  const {body, photo, isOutgoing, isLastInGroup, message, outboxItem} = bubble;
  const device = useDevice();
  const showToast = useToast();
  const style = isOutgoing ? OUTGOING_STYLE : INCOMING_STYLE;

  function copyBody() {
    if (!body) return;
    device.copyText(body);
    showToast('Copied');
  }

  return (
    <View
      className={`py-0.5 ${style.row} ${isLastInGroup ? 'pb-2.5' : ''} ${isHighlighted ? 'bg-caution-tint' : 'bg-page'}`}>
      <View
        style={shadows.card}
        className={`max-w-full rounded-[18px] ${style.background} ${isLastInGroup && body ? style.lastCorner : ''} ${photo ? 'w-[226px]' : ''}`}>
        {!!photo && (
          <View className="p-1">
            <PhotoButton
              // The local image stays until the uploaded one loads. `key` resets a recycled row.
              key={bubble.key}
              keepPrevious
              source={photo}
              label="photo"
              className="h-40 rounded-card"
              onLongPress={copyBody}
            />
            {outboxItem?.progress !== undefined && (
              <View className="absolute inset-x-4 bottom-4 rounded-full bg-card p-1">
                <ProgressBar label="Uploading the photo" value={outboxItem.progress} />
              </View>
            )}
          </View>
        )}
        {!!body && (
          <MessageBody
            body={body}
            tone={style.textTone}
            linkTone={style.accentTone}
            onCopy={copyBody}
            className={`px-3.5 pb-2.5 ${photo ? 'pt-1' : 'pt-2.5'}`}>
            {!!message?.announcementId && (
              <View className="flex-row items-center gap-1.5">
                <Icon as={Megaphone} size={14} tone={style.accentTone} />
                <Text variant="overline" tone={style.accentTone}>
                  Announcement
                </Text>
              </View>
            )}
          </MessageBody>
        )}
      </View>
      {isLastInGroup && <BubbleCaption bubble={bubble} />}
    </View>
  );
}
