import { execFile } from 'node:child_process';
import { copyFile, mkdir, mkdtemp, readdir, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, it } from 'vitest';
import { buildFunctions } from '../../scripts/buildFunctions';

const INSPECTION_SCRIPT = `
  const functions = require('./lib/index.js');
  console.log(JSON.stringify({
    functionNames: Object.keys(functions),
    secrets: functions.startAiJob.__endpoint.secretEnvironmentVariables,
    maxInstanceCounts: Object.values(functions).map(({ __endpoint }) => __endpoint.maxInstances),
    modulePaths: Object.keys(require.cache),
  }));`;

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'pixdrobe-functions-'));
const bundlePath = path.join(outputDirectory, 'index.js');
await symlink(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
await buildFunctions('functions/src/index.ts', bundlePath);
afterAll(() => rm(outputDirectory, { recursive: true }));

/** Loads the release bundle beside `files`, with the environment of deploy-time discovery. */
async function inspectBundle(files: Record<string, string> = {}) {
  const functionsDirectory = await mkdtemp(path.join(outputDirectory, 'functions-'));
  await mkdir(path.join(functionsDirectory, 'lib'));
  await copyFile(bundlePath, path.join(functionsDirectory, 'lib/index.js'));
  for (const [fileName, text] of Object.entries(files)) {
    await writeFile(path.join(functionsDirectory, fileName), text);
  }
  const { stdout } = await promisify(execFile)(process.execPath, ['-e', INSPECTION_SCRIPT], {
    cwd: functionsDirectory,
    env: { NODE_ENV: 'production', GCLOUD_PROJECT: 'demo-app', METADATA_SERVER_DETECTION: 'none' },
  });
  return JSON.parse(stdout) as {
    functionNames: string[];
    secrets: object[];
    maxInstanceCounts: number[];
    modulePaths: string[];
  };
}

it('exports every callable of common/callables under its name', async () => {
  const contractDirectory = path.resolve('common/callables');
  const fileNames = (await readdir(contractDirectory)).filter((name) => !name.includes('.test.'));
  const modules = await Promise.all(
    fileNames.map((name) => import(path.join(contractDirectory, name))),
  );
  const callableNames = modules
    .flatMap((module) => Object.values<any>(module))
    .filter((value) => value.requestSchema)
    .map(({ name }) => name);

  const { functionNames } = await inspectBundle();

  expect(callableNames).toContain('claimHandle');
  expect(functionNames).toEqual(expect.arrayContaining(callableNames));
});

it('exports no dev function', async () => {
  const { functionNames } = await inspectBundle();

  expect(functionNames).toContain('refundOverdueAiJobs');
  expect(functionNames).not.toContain('devUpdateAccount');
});

it('loads neither sharp nor the models at start-up', async () => {
  const { modulePaths } = await inspectBundle();

  expect(
    modulePaths.filter((modulePath) => /\/(sharp|onnxruntime-node)\//.test(modulePath)),
  ).toEqual([]);
});

it.each([
  ['', 50],
  ['7', 7],
])('caps every function when MAX_INSTANCE_COUNT is "%s"', async (setting, expectedCount) => {
  const { maxInstanceCounts } = await inspectBundle({ '.env': `MAX_INSTANCE_COUNT=${setting}` });

  expect(new Set(maxInstanceCounts)).toEqual(new Set([expectedCount]));
});

it('binds no secret without AI_SERVICE_URL', async () => {
  expect((await inspectBundle({ '.env': 'AI_SERVICE_URL=' })).secrets).toEqual([]);
});

it.each(['.env', '.env.demo-app'])(
  'binds the key when %s sets AI_SERVICE_URL',
  async (fileName) => {
    const { secrets } = await inspectBundle({
      [fileName]: 'AI_SERVICE_URL=http://127.0.0.1:1/v1\nAI_SERVICE_NAME=Acme AI',
    });

    expect(secrets).toEqual([{ key: 'AI_SERVICE_KEY' }]);
  },
);
