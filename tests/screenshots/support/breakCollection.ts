import type { Page } from '@playwright/test';

/** Makes every later read of the stored collection `collectionName` stall or reject. */
export function breakCollection(page: Page, collectionName: string, behavior: 'stall' | 'reject') {
  return page.evaluate(
    ({ prefixEnd, isStalling }) => {
      const { keyValueStore } = window.devEnvironment!.services;
      const { listKeys } = keyValueStore;
      keyValueStore.listKeys = (prefix) => {
        if (!prefix.endsWith(prefixEnd)) return listKeys(prefix);
        return isStalling ? new Promise(() => undefined) : Promise.reject(new Error('Unreadable'));
      };
    },
    { prefixEnd: `/${collectionName}/`, isStalling: behavior === 'stall' },
  );
}
