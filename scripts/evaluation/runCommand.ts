import path from 'node:path';

const USAGE_EXIT_CODE = 2;

export const MODELS_DIRECTORY = path.join(__dirname, '../../functions/models');

/** Calls `main` with the command's arguments, one path per entry of `parameterNames`. */
export function runCommand(
  parameterNames: string[],
  main: (...paths: string[]) => Promise<void>,
): void {
  const paths = process.argv.slice(2);
  if (paths.length !== parameterNames.length) {
    console.error(`Expected arguments: ${parameterNames.map((name) => `<${name}>`).join(' ')}`);
    process.exit(USAGE_EXIT_CODE);
  }
  // npm runs scripts in the project's root, and reports the caller's directory in INIT_CWD.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();
  main(...paths.map((argument) => path.resolve(baseDirectory, argument))).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
