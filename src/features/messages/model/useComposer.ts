import {messageText} from '@vanside/contract';
import {useEffect, useEffectEvent} from 'react';
import {ValidationError} from 'yup';
import {useToast} from '@/components/ui/toast';
import type {ThreadAddress} from '@/entities/message';
import {useMe, useSession} from '@/shared/auth';
import {useDevice, type LocalFile} from '@/shared/device';
import {isDraftEmpty, useMessageDraft, type MessageDraft} from './draft';

interface ComposerOptions {
  address: ThreadAddress;
  /** Text from the previous screen, appended to the stored draft. */
  prefill?: string;
  onQueued(): void;
}

const QUICK_REPLIES = ['On my way', 'Running late', 'Need a rescue', 'Got it', 'Route finished'];

function getValidationError(body: string): string | undefined {
  try {
    messageText.validateSync(body);
    return undefined;
  } catch (error) {
    if (ValidationError.isError(error)) return error.message;
    throw error;
  }
}

export type ComposerState = ReturnType<typeof useComposer>;

export function useComposer({address, prefill, onQueued}: ComposerOptions) {
  const {outbox, files} = useSession();
  const isDriver = useMe().role === 'Driver';
  const device = useDevice();
  const showToast = useToast();
  const {draft, setDraft, clearDraft, isLoaded} = useMessageDraft(address);

  const appendText = useEffectEvent((text: string) => {
    if (draft.body.includes(text.trim())) return;
    setDraft({...draft, body: draft.body ? `${draft.body}\n${text}` : text});
  });
  useEffect(() => {
    if (isLoaded && prefill) appendText(prefill);
  }, [isLoaded, prefill]);

  /** Resolves false when the outbox could not store the message. */
  async function queueMessage({body, photo}: MessageDraft): Promise<boolean> {
    const {driverId, kind} = address;
    const driverName = isDriver ? undefined : address.driverName;
    const payload = {driverId, kind, driverName, body: body.trim()};
    try {
      await outbox.add({kind: 'message', payload, photos: photo ? [photo] : []});
    } catch {
      showToast("That message wasn't saved. Free some space and try again.", {tone: 'danger'});
      return false;
    }
    onQueued();
    return true;
  }

  async function sendDraft() {
    const queuePromise = queueMessage(draft);
    // Cleared before the await, or it would erase the first characters of the next message.
    clearDraft();
    const isQueued = await queuePromise;
    if (!isQueued) setDraft(current => ({...draft, body: draft.body + current.body}));
  }

  async function attachPhoto(file: LocalFile) {
    const photo = await files.keep(file);
    setDraft(current => ({...current, photo}));
  }

  async function pickPhoto() {
    try {
      const file = await device.pickPhoto();
      if (file) await attachPhoto(file);
    } catch {
      showToast("We couldn't add that photo. Try another.", {tone: 'danger'});
    }
  }

  function removePhoto() {
    if (draft.photo) files.remove(draft.photo).catch(() => {});
    setDraft(({body}) => ({body}));
  }

  const isEmpty = isDraftEmpty(draft);
  const validationError = getValidationError(draft.body);

  return {
    draft,
    validationError,
    isEmpty,
    canSend: !isEmpty && !validationError,
    quickReplies: isDriver && address.kind === 'Dispatch' ? QUICK_REPLIES : [],
    setBody: (body: string) => setDraft(current => ({...current, body})),
    attachPhoto,
    pickPhoto,
    removePhoto,
    sendDraft,
    sendQuickReply: (body: string) => queueMessage({body}),
  };
}
