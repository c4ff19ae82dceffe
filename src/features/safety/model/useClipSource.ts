import {SECOND_MS} from '@vanside/contract';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

// A URL this recent cannot have expired, so an error within the interval is shown, not retried.
const MIN_RENEWAL_INTERVAL_MS = 30 * SECOND_MS;
// A seek within buffered data stalls for less than this, and needs no new URL.
const MIN_STALL_MS = SECOND_MS;

export interface SignedUrl {
  url: string;
  expiresAt: string;
}

export interface ClipSourceOptions {
  /** Read once: each refetch of the event signs a new URL, which must not restart playback. */
  initialUrl: SignedUrl;
  fetchUrl: () => Promise<SignedUrl | null>;
  getServerTimeMs: () => number;
}

/** A clip's URL and load status. The URL is renewed after an error, or on a stall past its expiry. */
export function useClipSource({initialUrl, fetchUrl, getServerTimeMs}: ClipSourceOptions) {
  const [{url, expiresAt}, setSignedUrl] = useState(initialUrl);
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const [isBuffering, setIsBuffering] = useState(false);
  const lastRenewalTimeMs = useRef(0);
  const isRenewing = useRef(false);

  async function renewUrl() {
    isRenewing.current = true;
    setStatus('loading');
    const renewedUrl = await fetchUrl().catch(() => null);
    isRenewing.current = false;
    lastRenewalTimeMs.current = getServerTimeMs();
    if (renewedUrl) setSignedUrl(renewedUrl);
    else setStatus('failed');
  }

  function handleLoad() {
    setIsBuffering(false);
    setStatus('ready');
  }

  function handleError() {
    if (isRenewing.current) return;
    const isRecentUrl = getServerTimeMs() - lastRenewalTimeMs.current < MIN_RENEWAL_INTERVAL_MS;
    const hasReloadFailed = status === 'loading' && lastRenewalTimeMs.current > 0;
    if (isRecentUrl || hasReloadFailed) setStatus('failed');
    else void renewUrl();
  }

  // Mid-clip, a player may retry an expired URL for a long time before it reports an error.
  const scheduleRenewal = useEffectEvent(() => {
    const delayMs = Math.max(Date.parse(expiresAt) - getServerTimeMs(), MIN_STALL_MS);
    return setTimeout(() => void renewUrl(), delayMs);
  });
  const isStalled = status === 'ready' && isBuffering;
  useEffect(() => {
    if (!isStalled) return;
    const timer = scheduleRenewal();
    return () => clearTimeout(timer);
  }, [isStalled]);

  return {url, status, isStalled, renewUrl, handleLoad, handleError, setIsBuffering};
}
