import { build } from 'esbuild';
import functionsPackage from '../functions/package.json';

/** Bundles the Functions entry `entryPoint`, with `common/`, into `outputFile`. */
export async function buildFunctions(entryPoint: string, outputFile: string): Promise<void> {
  await build({
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(functionsPackage.dependencies),
  });
}
