// Exports the iOS and Android release bundles, and fails if one contains a module of dev/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { OFFLINE_EXPO_ENVIRONMENT } from './offlineExpoEnvironment';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';

/** Lists the modules of the bundles of `platform`, each as "/" and its path in the repository. */
function listBundledModules(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources);
}

const exportArguments = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
exportArguments.push(...PLATFORMS.flatMap((platform) => ['--platform', platform]));
// The Hermes compiler has no build for Linux on Arm.
if (process.arch === 'arm64') exportArguments.push('--no-bytecode');
execFileSync('expo', exportArguments, {
  env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' },
  stdio: 'inherit',
});

for (const platform of PLATFORMS) {
  const modulePaths = listBundledModules(platform);
  if (!modulePaths.includes('/App.tsx')) {
    throw new Error(`The ${platform} source map lacks /App.tsx, so its paths cannot be checked`);
  }
  const devModulePaths = modulePaths.filter((modulePath) => modulePath.startsWith('/dev/'));
  if (devModulePaths.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${devModulePaths.join(', ')}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/`);
}
