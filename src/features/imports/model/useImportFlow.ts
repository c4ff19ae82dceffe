import {
  routes,
  type ImportKind,
  type ImportPreview,
  type ImportRecord,
  type ImportRevision,
} from '@vanside/contract';
import {useState} from 'react';
import {messageOf, useOnlineAction, useWrite} from '@/shared/api';
import {useDevice, type LocalFile} from '@/shared/device';
import {useDiscardGuard} from './useDiscardGuard';

interface FlowState {
  preview?: ImportPreview;
  /** The preview has options, columns or matches that only applying it saves. */
  isDirty?: boolean;
  record?: ImportRecord;
}

export type ImportFlow = ReturnType<typeof useImportFlow>;

/** The steps of an import: pick a file, revise its preview, apply it. */
export function useImportFlow(kind: ImportKind) {
  const device = useDevice();
  const [{preview, record, isDirty = false}, setState] = useState<FlowState>({});
  const [errorMessage, setErrorMessage] = useState<string>();
  useDiscardGuard(isDirty);

  function showStep(state: FlowState) {
    setState(state);
    setErrorMessage(undefined);
  }
  const showError = (error: unknown) => setErrorMessage(messageOf(error));

  const mutationOptions = {action: 'Importing', onError: showError};
  const uploadMutation = useOnlineAction(
    (api, file: LocalFile) =>
      api.upload(routes.previewImport, file, {input: {params: {kind}, body: {}}}),
    {...mutationOptions, onSuccess: response => showStep({preview: response})},
  );
  const reviseMutation = useWrite(routes.reviseImport, {
    ...mutationOptions,
    onSuccess: response => showStep({preview: response, isDirty: true}),
  });
  const applyMutation = useWrite(routes.applyImport, {
    ...mutationOptions,
    onSuccess: response => showStep({record: response}),
  });

  async function pickFile() {
    const file = await device.pickSpreadsheet().catch(showError);
    if (!file) return;
    setErrorMessage(undefined);
    uploadMutation.mutate(file);
  }

  function revisePreview(revision: ImportRevision) {
    if (preview) reviseMutation.mutate({params: {id: preview.id}, body: revision});
  }

  function applyPreview() {
    if (preview) applyMutation.mutate({params: {id: preview.id}});
  }

  return {
    preview,
    record,
    errorMessage,
    isPending: uploadMutation.isPending || reviseMutation.isPending || applyMutation.isPending,
    pickFile,
    revisePreview,
    applyPreview,
  };
}
