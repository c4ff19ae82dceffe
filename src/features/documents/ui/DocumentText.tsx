import {View} from 'react-native';
import {Card, Divider} from '@/components/ui/card';
import {Text} from '@/components/ui/text';
import {TextSection} from '@/shared/ui/TextSection';
import {useAbsoluteDates} from '../model/useAbsoluteDates';
import {DocumentBadge, type DocumentStatusFields} from './DocumentBadge';

const PARAGRAPH_BREAK = /\n\s*\n/;

interface DocumentTextProps {
  document: DocumentStatusFields & {body: string; goals?: string | null};
}

/** Used by both the detail screen and the staff preview, so that the two cannot differ. */
export function DocumentText({document}: DocumentTextProps) {
  const {formatDate, formatTimestamp} = useAbsoluteDates();
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <DocumentBadge document={document} />
        {!!document.signedAt && <Text variant="small">{formatTimestamp(document.signedAt)}</Text>}
        {!!document.dueDate && <Text variant="small">Due {formatDate(document.dueDate)}</Text>}
      </View>
      {/* One node for each paragraph lets a screen reader step through a long body. */}
      {document.body.split(PARAGRAPH_BREAK).map((paragraph, index) => (
        <Text key={index} variant="reading" selectable>
          {paragraph}
        </Text>
      ))}
      {!!document.goals && (
        <>
          <Divider />
          <TextSection title="Goals" text={document.goals} />
        </>
      )}
    </Card>
  );
}
