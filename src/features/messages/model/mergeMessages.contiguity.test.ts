import fc from 'fast-check';
import {buildMessage, buildRange} from '../../../../test/messages';
import {mergeMessages} from './mergeMessages';

const buildMessages = (seqs: number[]) => seqs.map(seq => buildMessage(seq));

const mergeSeqs = (history: number[], incoming: number[]) =>
  mergeMessages(buildMessages(history), buildMessages(incoming)).map(message => message.seq);

it('extends the history at both ends', () => {
  expect(mergeSeqs([3, 4], [6, 2, 5, 1])).toEqual([1, 2, 3, 4, 5, 6]);
});

it('ignores a message beyond a gap', () => {
  expect(mergeSeqs([1, 2], [4])).toEqual([1, 2]);
});

it('keeps the history contiguous for any incoming messages', () => {
  const property = fc.property(fc.array(fc.integer({min: 1, max: 10})), incoming => {
    const seqs = mergeSeqs([5, 6], incoming);
    expect(seqs).toEqual(buildRange(Math.min(5, ...seqs), Math.max(6, ...seqs)));
  });
  fc.assert(property, {seed: 1});
});
