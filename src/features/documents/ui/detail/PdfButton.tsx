import type {IssuedDocument} from '@vanside/contract';
import Share from 'lucide-react-native/icons/share';
import {Button} from '@/components/ui/button';
import {useSharePdf} from '../../model/useSharePdf';

export function PdfButton({document}: {document: IssuedDocument}) {
  const {sharePdf, isSharing} = useSharePdf(document);
  return (
    <Button
      variant="outline"
      icon={Share}
      label="Save or share PDF"
      busy={isSharing}
      onPress={sharePdf}
    />
  );
}
