// Installs what `firebase deploy` uploads, alone and outside the repository, and runs it.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createEmulatorContext } from '../../dev/functions/createEmulatorContext';
import firebaseConfig from '../../firebase.json';
import { createTestAccount } from '../support/server/testContext';

const INSTALL_TIMEOUT_MS = 600_000;
const deployDirectory = mkdtempSync(path.join(tmpdir(), 'pixdrobe-deploy-'));

function listLockedVersions(directory: string) {
  const { packages } = JSON.parse(readFileSync(path.join(directory, 'package-lock.json'), 'utf8'));
  return Object.entries<{ version: string }>(packages)
    .filter(([location]) => location.includes('node_modules/'))
    .map(([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`);
}

beforeAll(() => {
  const { source, ignore } = firebaseConfig.functions;
  // A developer's settings could name an outside AI service.
  const isUploaded = (name: string) => !ignore.includes(name) && !name.startsWith('.env');
  cpSync(source, deployDirectory, {
    recursive: true,
    filter: (filePath) => isUploaded(path.basename(filePath)),
  });
  execFileSync('npm', ['ci', '--omit=dev', '--no-audit'], { cwd: deployDirectory });
}, INSTALL_TIMEOUT_MS);

afterAll(() => rmSync(deployDirectory, { recursive: true }));

it('locks only versions that the tests run on', () => {
  expect(listLockedVersions('.')).toEqual(
    expect.arrayContaining(listLockedVersions(deployDirectory)),
  );
});

it('cuts out a garment with the embedded models', async () => {
  const { startAiJob } = createRequire(`${deployDirectory}/`)('./lib/index.js');
  const uid = await createTestAccount(createEmulatorContext(), { permanentTokens: 10 });
  const photo = readFileSync('dev/demo/assets/photos/one-garment.jpg', 'base64');

  const snapshot = await startAiJob.run({
    auth: { uid, token: {} },
    data: { jobId: randomUUID(), input: { kind: 'cutout', photo } },
  });

  expect(snapshot).toMatchObject({
    status: 'awaitingSelection',
    result: { candidates: [{ category: 'top' }] },
  });
});
