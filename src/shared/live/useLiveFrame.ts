import type {ServerFrames} from '@vanside/contract';
import {useEffect, useEffectEvent} from 'react';
import {useSession} from '@/shared/auth/contexts';

/** Hears one type of frame for as long as the caller is mounted. */
export function useLiveFrame<Type extends keyof ServerFrames>(
  type: Type,
  listener: (data: ServerFrames[Type]) => void,
): void {
  const {live} = useSession();
  const onFrame = useEffectEvent(listener);
  useEffect(() => live.on(type, data => onFrame(data)), [live, type]);
}
