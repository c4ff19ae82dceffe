import {ROLES, STAFF, type DocumentKind} from '@vanside/contract';
import FilePen from 'lucide-react-native/icons/file-pen-line';
import type {Feature} from '@/shared/navigation';
import {ownDocumentsQuery} from './model/ownDocuments';
import {readReceiptSender} from './model/readReceipt';
import {DocumentListScreen} from './ui/DocumentListScreen';
import {DocumentScreen} from './ui/DocumentScreen';
import {IssueDocumentScreen} from './ui/IssueDocumentScreen';

declare module '@/shared/navigation/screens' {
  interface ScreenParams {
    Documents: undefined;
    DocumentList: {driverId?: string};
    Document: {id: string};
    IssueDocument: {driverId?: string; kind?: DocumentKind; body?: string};
  }
}

export const documents: Feature = {
  tabs: {Documents: {component: DocumentListScreen, icon: FilePen}},
  screens: {
    DocumentList: {component: DocumentListScreen, roles: ROLES},
    Document: {component: DocumentScreen, roles: ROLES},
    IssueDocument: {component: IssueDocumentScreen, roles: STAFF},
  },
  couriers: {'document-read-receipt': readReceiptSender},
  offlineQueries: [ownDocumentsQuery],
};
