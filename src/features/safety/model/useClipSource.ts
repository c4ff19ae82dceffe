import {SECOND_MS} from '@vanside/contract';
import {useRef, useState} from 'react';

// A URL this recent cannot have expired, so an error within the interval is shown, not retried.
const MIN_RENEWAL_INTERVAL_MS = 30 * SECOND_MS;

export interface ClipSourceOptions {
  /** Read once: each refetch of the event signs a new URL, which must not restart playback. */
  initialUrl: string;
  fetchUrl: () => Promise<string | null>;
}

/** A clip's signed URL and load status. Players report an expired URL like any other error. */
export function useClipSource({initialUrl, fetchUrl}: ClipSourceOptions) {
  const [url, setUrl] = useState(initialUrl);
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const lastRenewalTimeMs = useRef(0);
  const isRenewing = useRef(false);

  async function renewUrl() {
    isRenewing.current = true;
    setStatus('loading');
    const renewedUrl = await fetchUrl().catch(() => null);
    isRenewing.current = false;
    lastRenewalTimeMs.current = Date.now();
    if (renewedUrl) setUrl(renewedUrl);
    else setStatus('failed');
  }

  function handleError() {
    if (isRenewing.current) return;
    const isRecentUrl = Date.now() - lastRenewalTimeMs.current < MIN_RENEWAL_INTERVAL_MS;
    const hasReloadFailed = status === 'loading' && lastRenewalTimeMs.current > 0;
    if (isRecentUrl || hasReloadFailed) setStatus('failed');
    else void renewUrl();
  }

  return {url, status, renewUrl, handleError, handleLoad: () => setStatus('ready')};
}
