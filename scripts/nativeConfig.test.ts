import { execFileSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { OFFLINE_EXPO_ENVIRONMENT } from './offlineExpoEnvironment';

it('generates an Info.plist with a scene manifest', () => {
  const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
    encoding: 'utf8',
  });

  const { UISceneConfigurations } = JSON.parse(json).ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});
