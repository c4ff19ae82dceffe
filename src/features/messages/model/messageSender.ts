import type {NewMessage} from '@vanside/contract';
import {ApiError} from '@/shared/api/ApiError';
import type {Live} from '@/shared/live';
import type {Courier} from '@/shared/outbox';
import {ensureMessageCached} from './history';
import {getAddressKey, getThreadOptions} from './threadQuery';

/** Resolves with the message id on `message.ack`, and throws on `message.rejected`. */
async function sendMessageFrame(live: Live, message: NewMessage): Promise<string> {
  const response = await live.request({type: 'message.send', data: message}, frame => {
    const isResponse = frame.type === 'message.ack' || frame.type === 'message.rejected';
    return isResponse && frame.data.clientId === message.clientId ? frame : undefined;
  });
  if (response.type === 'message.rejected') throw new ApiError(response.data.status, response.data);
  return response.data.id;
}

export const messageSender: Courier<'message'> = {
  describe: ({payload}) => ({
    title: `Message to ${payload.driverName ?? payload.kind}`,
    summary: payload.body || 'Photo',
  }),

  laneOf: getAddressKey,

  async deliver({clientId, payload}, context) {
    // A thread's id is immutable, so a cached thread of any age is valid.
    const thread = await context.queryClient.query({
      ...getThreadOptions(context, payload),
      staleTime: 'static',
    });
    const messageId = await sendMessageFrame(context.live, {
      threadId: thread.id,
      clientId,
      body: payload.body,
      attachmentKey: context.uploadedKeys[0],
    });
    // A duplicate is acked without `message.new`. The outbox item stays until the history has it.
    await ensureMessageCached(context, thread.id, messageId);
  },
};
