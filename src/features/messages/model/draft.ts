import type {ThreadAddress} from '@/entities/message';
import type {KeptFile} from '@/shared/lib';
import {getAddressKey} from './threadQuery';

export interface MessageDraft {
  body: string;
  photo?: KeptFile;
}

export const getDraftName = (address: ThreadAddress) => `thread/${getAddressKey(address)}`;

export const isDraftEmpty = ({body, photo}: MessageDraft) => !body.trim() && !photo;
