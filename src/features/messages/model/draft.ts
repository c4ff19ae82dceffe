import type {ThreadAddress} from '@/entities/message';
import {useDraft} from '@/shared/auth';
import type {KeptFile} from '@/shared/lib';
import {getAddressKey} from './threadQuery';

export interface MessageDraft {
  body: string;
  photo?: KeptFile;
}

const EMPTY_DRAFT: MessageDraft = {body: ''};

export const useMessageDraft = (address: ThreadAddress) =>
  useDraft(`thread/${getAddressKey(address)}`, EMPTY_DRAFT);

export const isDraftEmpty = ({body, photo}: MessageDraft) => !body.trim() && !photo;
