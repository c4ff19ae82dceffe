import {DOCUMENT_KIND_NAMES, dateInWords, type NewDocument} from '@vanside/contract';
import {View} from 'react-native';
import {Banner} from '@/components/ui/banner';
import {Button} from '@/components/ui/button';
import {Sheet} from '@/components/ui/sheet';
import {Text} from '@/components/ui/text';
import {useDriverName} from '@/entities/person';
import {useMe} from '@/shared/auth';
import {useToday} from '@/shared/lib';
import {DocumentText} from './DocumentText';

interface PreviewSheetProps {
  document: NewDocument;
  isIssuing: boolean;
  errorMessage?: string;
  onIssue: () => void;
  onClose: () => void;
}

export function PreviewSheet({
  document,
  isIssuing,
  errorMessage,
  onIssue,
  onClose,
}: PreviewSheetProps) {
  const issuer = useMe();
  const today = useToday();
  const driverName = useDriverName(document.driverId) ?? 'The driver';

  return (
    <Sheet
      open
      title="Preview"
      description={`${driverName} will see this. Once issued, the text can't be changed.`}
      onClose={onClose}
      footer={
        <>
          {!!errorMessage && <Banner tone="danger" message={errorMessage} />}
          <View className="flex-row gap-3">
            <Button
              variant="outline"
              label="Edit"
              className="flex-1"
              disabled={isIssuing}
              onPress={onClose}
            />
            <Button label="Issue" className="flex-[2]" busy={isIssuing} onPress={onIssue} />
          </View>
        </>
      }>
      <View className="overflow-hidden rounded-card border border-line bg-page">
        <View className="bg-brand px-4 py-3">
          <Text variant="button" tone="onBrand">
            {DOCUMENT_KIND_NAMES[document.kind]}
          </Text>
          <Text variant="small" tone="onBrandMuted">
            Issued {dateInWords(today)} by {issuer.name}
          </Text>
        </View>
        <View className="p-3">
          <DocumentText document={document} />
        </View>
      </View>
    </Sheet>
  );
}
