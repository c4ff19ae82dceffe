import type {Announcement} from '@vanside/contract';
import Megaphone from 'lucide-react-native/icons/megaphone';
import {View} from 'react-native';
import {Badge} from '@/components/ui/badge';
import {ProgressBar} from '@/components/ui/progress-bar';
import {Text} from '@/components/ui/text';
import {useFleetClock} from '@/shared/lib';
import {formatAudience} from '../model/format';

export function AnnouncementSummary({
  announcement,
  maxLines,
}: {
  announcement: Announcement;
  maxLines?: number;
}) {
  const {body, sentAt, senderName, readCount, recipientCount} = announcement;
  const readLabel = `Read by ${readCount} of ${recipientCount}`;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge tone="action" icon={Megaphone} label={formatAudience(announcement)} />
        <Text variant="small">{useFleetClock().dayAndTimeOf(sentAt)}</Text>
      </View>
      <Text variant="reading" numberOfLines={maxLines}>
        {body}
      </Text>
      <View className="gap-1.5">
        <ProgressBar
          label={readLabel}
          value={readCount}
          max={Math.max(recipientCount, 1)}
          tone={readCount === recipientCount ? 'good' : 'action'}
        />
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="label">{readLabel}</Text>
          <Text variant="small" className="shrink">
            {senderName}
          </Text>
        </View>
      </View>
    </>
  );
}
