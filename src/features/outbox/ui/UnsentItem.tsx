import {View} from 'react-native';
import {Badge} from '@/components/ui/badge';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {ListRow} from '@/components/ui/list-row';
import {ProgressBar} from '@/components/ui/progress-bar';
import {Text} from '@/components/ui/text';
import type {OutboxItem} from '@/shared/outbox';
import {useUnsentItem} from '../model/useUnsentItem';

export function UnsentItem({item}: {item: OutboxItem}) {
  const {title, summary, details, status, retryItem, discardItem} = useUnsentItem(item);
  return (
    <>
      <ListRow title={title} subtitle={details} trailing={<Badge {...status} />} />
      {!!summary && <Text numberOfLines={4}>{summary}</Text>}
      {item.progress !== undefined && <ProgressBar label="Photos sent" value={item.progress} />}
      {!!item.parkedReason && (
        <>
          <Banner tone="danger" message={item.parkedReason} />
          <View className="flex-row gap-3">
            <Button
              variant="outline"
              tone="danger"
              size="medium"
              label="Discard"
              onPress={discardItem}
              className="flex-1"
            />
            <Button size="medium" label="Retry" onPress={retryItem} className="flex-1" />
          </View>
        </>
      )}
    </>
  );
}
