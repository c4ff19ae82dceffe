import {
  sealVerdict,
  type DocumentRecord,
  type IssuedDocument,
  type TrailStep,
} from '@vanside/contract';
import {Banner} from '@/components/ui/banner';

interface DocumentNoticeProps {
  document: IssuedDocument;
  record?: DocumentRecord;
  isDriver: boolean;
}

/** Shows a seal mismatch, a withdrawal or a decline above the body, which may be pages long. */
export function DocumentNotice({document, record, isDriver}: DocumentNoticeProps) {
  function prependReason(step: TrailStep, message: string) {
    const reason = record?.trail.find(entry => entry.step === step)?.reason;
    return reason ? `“${reason}”\n${message}` : message;
  }

  if (record?.sealMatches === false) {
    const {title, detail} = sealVerdict(false);
    return <Banner tone="danger" title={title} message={detail} />;
  }
  if (document.withdrawnAt) {
    return (
      <Banner
        title="This document was withdrawn"
        message={prependReason('withdrawn', 'It needs no signature.')}
      />
    );
  }
  if (document.declinedAt && !document.signedAt) {
    return (
      <Banner
        tone="caution"
        title={`${isDriver ? 'You' : document.driverName} declined to sign`}
        message={prependReason('declined', 'It can still be signed.')}
      />
    );
  }
  return null;
}
