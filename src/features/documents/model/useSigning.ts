import {yupResolver} from '@hookform/resolvers/yup';
import {isSignature, routes, signingBody} from '@vanside/contract';
import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {messageOf, useOnlineAction, type Api} from '@/shared/api';
import type {SignatureHandle, Stroke} from '@/shared/device';
import {useRecordUpdate} from './useRecordUpdate';

const resolver = yupResolver(signingBody.pick(['comment']));

export function useSigning(id: string) {
  const form = useForm({resolver, defaultValues: {comment: ''}});
  const padRef = useRef<SignatureHandle>(null);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  // `signatureKey` is the idempotency key of `signDocument`, so a retry must reuse the upload.
  const [uploadedKey, setUploadedKey] = useState<string>();

  async function uploadSignature(api: Api) {
    if (!padRef.current)
      throw new Error('padRef.current is null: the signature pad is not mounted.');
    const {key} = await api.upload(routes.uploadMedia, await padRef.current.read());
    setUploadedKey(key);
    return key;
  }

  const mutation = useOnlineAction(
    async (api, comment?: string | null) => {
      const signatureKey = uploadedKey ?? (await uploadSignature(api));
      return api.call(routes.signDocument, {params: {id}, body: {signatureKey, comment}});
    },
    {action: 'Signing', onSuccess: useRecordUpdate('Document signed')},
  );

  function updateStrokes(nextStrokes: Stroke[]) {
    setStrokes(nextStrokes);
    setUploadedKey(undefined);
  }

  return {
    control: form.control,
    padRef,
    updateStrokes,
    clearPad: () => padRef.current?.clear(),
    isPadEmpty: strokes.length === 0,
    canConfirm: isSignature(strokes),
    isDirty: form.formState.isDirty || strokes.length > 0,
    isSigning: mutation.isPending,
    errorMessage: mutation.error && messageOf(mutation.error),
    submitSignature: form.handleSubmit(({comment}) => mutation.mutate(comment)),
  };
}
