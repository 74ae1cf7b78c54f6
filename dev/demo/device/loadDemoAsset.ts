/// <reference types="expo/types/metro-require" />
import { Asset } from 'expo-asset';

// scripts/generateDemoAssets.ts writes generated/ before Metro starts.
const requireAsset = require.context('..', true, /^\.\/(assets|generated)\/.*\.(webp|jpg|png)$/);

/** Resolves to a URI that the device services can read. `path` is relative to dev/demo. */
export async function loadDemoAsset(path: string): Promise<string> {
  const asset = await Asset.fromModule(requireAsset<number>(`./${path}`)).downloadAsync();
  return asset.localUri ?? asset.uri;
}
