import {SIGNING_MEANING, type IssuedDocument} from '@vanside/contract';
import {View} from 'react-native';
import {Card, Divider} from '@/components/ui/card';
import {Text} from '@/components/ui/text';
import {Photo} from '@/entities/photo';
import {TextSection} from '@/shared/ui/TextSection';
import {useAbsoluteDates} from '../../model/useAbsoluteDates';

export function SignatureCard({document, isDriver}: {document: IssuedDocument; isDriver: boolean}) {
  const {signatureKey, signedAt, driverName, comment} = document;
  const {formatTimestamp} = useAbsoluteDates();
  if (!signatureKey || !signedAt) return null;

  return (
    <Card>
      <Photo
        source={signatureKey}
        label={`Signature of ${driverName}`}
        size="full"
        fit="contain"
        className="h-32 rounded-control border border-line bg-white"
      />
      <View>
        <Text variant="strong">{driverName}</Text>
        <Text variant="small">Signed {formatTimestamp(signedAt)}</Text>
      </View>
      {isDriver && <Text variant="caption">{SIGNING_MEANING}</Text>}
      {!!comment && (
        <>
          <Divider />
          <TextSection title={isDriver ? 'Your comment' : "Driver's comment"} text={comment} />
        </>
      )}
    </Card>
  );
}
