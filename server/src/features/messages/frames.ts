import {newMessageSchema} from '@vanside/contract';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import {Refusal, asRefusal} from '../../platform/errors';
import type {FrameHandlers} from '../../platform/live';
import {validate} from '../../platform/validate';
import {sendMessage} from './sending';

// Room for a phone that comes out of a dead zone with a whole shift's messages waiting.
const MOST_SENDS = 300;
const PER_SECONDS = 10;

const allowance = new RateLimiterMemory({points: MOST_SENDS, duration: PER_SECONDS});

function tooOften(): never {
  const limit = `You can send at most ${MOST_SENDS} messages in ${PER_SECONDS} seconds.`;
  throw new Refusal(429, 'too_often', `${limit} Try again in a moment.`);
}

function clientIdIn(data: unknown): string | null {
  const clientId = data instanceof Object && 'clientId' in data && data.clientId;
  return typeof clientId === 'string' ? clientId : null;
}

export const frames: FrameHandlers = {
  async 'message.send'({data, caller, reply}, {db, clock, log}) {
    try {
      await allowance.consume(caller.personId).catch(tooOften);
      const sent = validate(newMessageSchema, data);
      const id = await sendMessage(db, caller, sent, clock());
      reply({type: 'message.ack', data: {clientId: sent.clientId, id}});
    } catch (err) {
      const {status, body} = asRefusal(err);
      if (status >= 500) log.error({err}, 'a message was not stored');
      reply({type: 'message.rejected', data: {clientId: clientIdIn(data), ...body, status}});
    }
  },
};
