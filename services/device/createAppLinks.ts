import type { AppLinks } from '../SocialServices';

/** The part of expo-linking that reports incoming links. */
export interface LinkSource {
  getInitialURL(): Promise<string | null>;
  addEventListener(type: 'url', listener: (event: { url: string }) => void): unknown;
}

/** Listens from launch, so that a link which arrives before sign-in is not lost. */
export function createAppLinks(linkSource: LinkSource): AppLinks {
  const listeners = new Set<(url: string) => void>();
  // On Android a browser sign-in also ends with a link, which must not replace a friend link.
  const undeliveredUrls: string[] = [];

  function deliverUrl(url: string | null): void {
    if (url === null) return;
    if (listeners.size === 0) undeliveredUrls.push(url);
    for (const listener of listeners) listener(url);
  }

  void linkSource.getInitialURL().then(deliverUrl);
  linkSource.addEventListener('url', ({ url }) => deliverUrl(url));

  return {
    subscribe(listener) {
      listeners.add(listener);
      for (const url of undeliveredUrls.splice(0)) listener(url);
      return () => void listeners.delete(listener);
    },
  };
}
