import {IMPORT_KINDS, routes, type ImportKind, type ImportRecord} from '@vanside/contract';
import {useState} from 'react';
import {usePages} from '@/shared/api';
import {KIND_LABELS} from './kindLabels';

const KIND_FILTERS = [
  {value: undefined, label: 'All'},
  ...IMPORT_KINDS.map(kind => ({value: kind, label: KIND_LABELS[kind].name})),
];

export function useImportHistory(initialKind: ImportKind | undefined) {
  const [kind, setKind] = useState(initialKind);
  const [selectedRecord, setSelectedRecord] = useState<ImportRecord>();
  const query = usePages(routes.listImports, {query: {kind}});
  return {query, kindFilters: KIND_FILTERS, kind, setKind, selectedRecord, setSelectedRecord};
}
