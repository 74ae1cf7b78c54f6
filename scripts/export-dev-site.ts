// Exports the dev entry to dev/dist, the static site that the Playwright tests open.
import { spawnSync } from 'node:child_process';
import { generateDemoAssets } from './generateDemoAssets';
import { OFFLINE_EXPO_ENVIRONMENT } from './offlineExpoEnvironment';

async function exportDevSite(): Promise<void> {
  await generateDemoAssets();
  const { status, stdout, error } = spawnSync(
    'expo',
    ['export', '--platform', 'web', '--no-minify'],
    {
      cwd: 'dev',
      env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' },
      // A successful export lists every asset, so stdout is shown only on failure.
      stdio: ['ignore', 'pipe', 'inherit'],
      encoding: 'utf8',
    },
  );
  if (error) throw error;
  if (status !== 0) console.error(stdout);
  process.exit(status ?? 1);
}

void exportDevSite();
