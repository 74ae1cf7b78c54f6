import path from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { Size } from '../image/geometry';

type HeadRunner = (input: Float32Array, size: Size) => Promise<Float32Array>;

/** The classifier and the instance decoder are two heads on one backbone. Each part loads once. */
export function createGarmentNetwork(
  modelsDirectory: string,
  threadCount: number,
): Record<'classifier' | 'instanceDecoder', HeadRunner> {
  function createLoader(fileName: string): () => Promise<InferenceSession> {
    let sessionPromise: Promise<InferenceSession> | undefined;
    const options = { intraOpNumThreads: threadCount };
    return () =>
      (sessionPromise ??= InferenceSession.create(path.join(modelsDirectory, fileName), options));
  }

  const loadBackbone = createLoader('garment-backbone.onnx');

  function createHead(fileName: string): HeadRunner {
    const loadHead = createLoader(fileName);
    return async (input, { width, height }) => {
      const [backbone, head] = [await loadBackbone(), await loadHead()];
      const image = new Tensor('float32', input, [1, 3, height, width]);
      const outputs = await head.run(await backbone.run({ image }, head.inputNames));
      return outputs[head.outputNames[0]].data as Float32Array;
    };
  }

  return {
    classifier: createHead('garment-heads.onnx'),
    instanceDecoder: createHead('garment-decoder.onnx'),
  };
}
