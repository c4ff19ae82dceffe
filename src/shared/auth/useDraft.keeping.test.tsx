import {act, renderHook} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {renderHookInSession} from '../../../test/render-hook-in-session';
import {answerMe, sessionOf, startAuth} from '../../../test/sessions';
import {createTestPhone} from '../../../test/test-phone';
import {SessionContext} from './contexts';
import {useDraft} from './useDraft';

it('keeps a draft under its name through a restart, until it is cleared', async () => {
  jest.useFakeTimers();
  const phone = createTestPhone();
  answerMe(phone);

  async function start(name: string) {
    const session = sessionOf(await startAuth(phone));
    const wrapper = ({children}: {children: ReactNode}) => (
      <SessionContext value={session}>{children}</SessionContext>
    );
    const {result} = renderHook(() => useDraft(name, ''), {wrapper});
    await act(() => jest.advanceTimersByTimeAsync(0));
    return result.current;
  }

  const typing = await start('dispatch');
  await act(async () => {
    typing.setDraft('Running');
    typing.setDraft(text => `${text} late`);
  });
  expect(await start('hr')).toMatchObject({draft: '', isLoaded: true});

  const resumed = await start('dispatch');
  expect(resumed.draft).toBe('Running late');
  await act(async () => resumed.clearDraft());
  expect((await start('dispatch')).draft).toBe('');
});

it('clears a draft in every component that uses its name', async () => {
  jest.useFakeTimers();
  const phone = createTestPhone();
  answerMe(phone);
  const {result} = await renderHookInSession(phone, () => ({
    first: useDraft('dispatch', ''),
    second: useDraft('dispatch', ''),
  }));

  await act(async () => result.current.first.setDraft('Running late'));
  await act(async () => result.current.second.clearDraft());

  expect(result.current.first.draft).toBe('');
});
