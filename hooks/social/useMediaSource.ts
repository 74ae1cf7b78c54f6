import { useEffect, useState } from 'react';
import type { MediaSource } from '../../services/Video';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

interface SharedMediaSource {
  /** Null while it loads and after a failure. */
  source: MediaSource | null;
  hasFailed: boolean;
  /** For the image or player that could not load `source`. */
  markFailed: () => void;
  retryLoad: () => void;
}

/** Authorises the download of `mediaKey`. Key the component by it. Reconnecting retries a failure. */
export function useMediaSource(mediaKey: string): SharedMediaSource {
  const { mediaStore } = useServices();
  const isOnline = useIsOnline();
  const [state, setState] = useState<MediaSource | 'loading' | 'failed' | 'offline'>('loading');
  if (state === 'failed' && !isOnline) setState('offline');
  if (state === 'offline' && isOnline) setState('loading');

  useEffect(() => {
    if (state === 'loading') mediaStore.getUrl(mediaKey).then(setState, () => setState('failed'));
  }, [state, mediaKey, mediaStore]);

  return {
    source: typeof state === 'object' ? state : null,
    hasFailed: state === 'failed' || state === 'offline',
    markFailed: () => setState('failed'),
    retryLoad: () => setState('loading'),
  };
}
