import { File } from 'expo-file-system';
import type { FileUploader } from '../firebase/createFunctionMediaStore';

/** Streams the file from native code, so its bytes never pass through the JavaScript thread. */
export const uploadDeviceFile: FileUploader = (fileUri, { url, headers, signal, onProgress }) =>
  new File(fileUri).upload(url, {
    httpMethod: 'POST',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(totalBytes, 1)),
  });
