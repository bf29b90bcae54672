import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

interface RgbaImage {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  require(workerData.decoderPath)({ buffer: workerData.bytes })
    .then((image) => parentPort.postMessage(image, [image.data.buffer]));
`;

/**
 * Returns upright pixels. The decoder is synchronous WebAssembly whose heap never shrinks, so it
 * runs in a thread of its own: requests are served meanwhile, and the memory is returned.
 */
export async function decodeHeic(bytes: Buffer): Promise<RgbaImage> {
  const decoderPath = createRequire(import.meta.url).resolve('heic-decode');
  const worker = new Worker(WORKER_SOURCE, { eval: true, workerData: { decoderPath, bytes } });
  try {
    const [image] = (await once(worker, 'message')) as [RgbaImage];
    return image;
  } finally {
    await worker.terminate();
  }
}
