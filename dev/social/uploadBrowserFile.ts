import type { FileUploader } from '../../services/firebase/createFunctionMediaStore';
import { fetchBlob } from '../browser/blobs';

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
export const uploadBrowserFile: FileUploader = async (fileUri, options) => {
  const { url, headers, signal, onProgress } = options;
  const blob = await fetchBlob(fileUri);
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error(`POST ${url} got no reply`));
    signal.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
};
