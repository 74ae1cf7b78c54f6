import { DEFAULT_BODY_SHAPE } from '../../common/sprite/defaultAvatar';
import type { AiProvider } from '../../functions/src/ai/AiProvider';
import { processDirectory } from './processDirectory';

/** Writes the looks of each file `NAME` of `inputDirectory` to `NAME.json` in `outputDirectory`. */
export function describeDirectory(
  provider: Pick<AiProvider, 'avatar'>,
  inputDirectory: string,
  outputDirectory: string,
): Promise<void> {
  return processDirectory(inputDirectory, outputDirectory, async (photo, signal) => {
    const request = { photo, bodyShape: DEFAULT_BODY_SHAPE, rejectedTraits: [] };
    const { looks } = await provider.avatar(request, signal);
    return { record: { looks }, summary: looks.map(({ hairStyle }) => hairStyle).join(', ') };
  });
}
