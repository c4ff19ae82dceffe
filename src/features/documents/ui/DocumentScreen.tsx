import {DOCUMENT_KIND_NAMES} from '@vanside/contract';
import type {ScreenParams} from '@/shared/navigation';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useAbsoluteDates} from '../model/useAbsoluteDates';
import {useDocument} from '../model/useDocument';
import {ActionButtons} from './detail/ActionButtons';
import {AuditTrail} from './detail/AuditTrail';
import {DocumentNotice} from './detail/DocumentNotice';
import {PdfButton} from './detail/PdfButton';
import {ReasonSheet} from './detail/ReasonSheet';
import {RecipientCard} from './detail/RecipientCard';
import {SealCard} from './detail/SealCard';
import {SignatureCard} from './detail/SignatureCard';
import {SigningSheet} from './detail/SigningSheet';
import {DocumentText} from './DocumentText';

export function DocumentScreen({id}: ScreenParams['Document']) {
  const {query, record, isDriver, actions, activeAction, startAction, cancelAction} =
    useDocument(id);
  const {formatInstantDate} = useAbsoluteDates();
  const {data} = query;
  const hasActions = actions.length > 0;

  return (
    <Screen
      title={data ? DOCUMENT_KIND_NAMES[data.kind] : 'Document'}
      subtitle={data && `Issued ${formatInstantDate(data.createdAt)} by ${data.issuerName}`}
      onRefresh={query.refetch}
      footer={
        hasActions ? (
          <ActionButtons actions={actions} onPress={startAction} />
        ) : (
          data && <PdfButton document={data} />
        )
      }>
      <QueryView query={query}>
        {document => (
          <>
            <DocumentNotice document={document} record={record} isDriver={isDriver} />
            {!isDriver && <RecipientCard document={document} />}
            <DocumentText document={document} />
            <SignatureCard document={document} isDriver={isDriver} />
            {!!record?.seal && <SealCard seal={record.seal} sealMatches={record.sealMatches} />}
            {record && <AuditTrail entries={record.trail} />}
            {hasActions && <PdfButton document={document} />}
            {activeAction === 'sign' && <SigningSheet document={document} onClose={cancelAction} />}
            {activeAction && activeAction !== 'sign' && (
              <ReasonSheet documentId={id} action={activeAction} onClose={cancelAction} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
