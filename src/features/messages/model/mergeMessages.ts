import type {Message} from '@vanside/contract';

function collectContiguous(messagesBySeq: Map<number, Message>, startSeq: number, step: 1 | -1) {
  const contiguous: Message[] = [];
  let message = messagesBySeq.get(startSeq);
  while (message) {
    contiguous.push(message);
    message = messagesBySeq.get(message.seq + step);
  }
  return contiguous;
}

/**
 * Extends `history`, a contiguous ascending range of `seq`, at both ends. Duplicates and messages
 * beyond a gap are ignored. Returns `history` itself when nothing is added.
 */
export function mergeMessages(history: Message[], incoming: Message[]): Message[] {
  const messagesBySeq = new Map(incoming.map(message => [message.seq, message]));
  const firstSeq = history[0]?.seq ?? 1;
  const lastSeq = history.at(-1)?.seq ?? 0;
  const olderMessages = collectContiguous(messagesBySeq, firstSeq - 1, -1).reverse();
  const newerMessages = collectContiguous(messagesBySeq, lastSeq + 1, 1);
  return olderMessages.length + newerMessages.length > 0
    ? [...olderMessages, ...history, ...newerMessages]
    : history;
}
