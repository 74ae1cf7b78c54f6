const fileNamesByUri = new Map<string, string>();

/** Creates an object URL, and keeps `fileName` for a later download. */
export function createBlobUri(blob: Blob, fileName: string): string {
  const uri = URL.createObjectURL(blob);
  fileNamesByUri.set(uri, fileName);
  return uri;
}

export async function fetchBlob(uri: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response.blob();
}

export async function downloadFile(uri: string, mimeType?: string): Promise<void> {
  const blob = await fetchBlob(uri);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob.slice(0, blob.size, mimeType ?? blob.type));
  link.download = fileNamesByUri.get(uri) ?? 'pixdrobe';
  link.click();
}

/** Opens the browser's file chooser. Resolves to an empty list when it is cancelled. */
export function chooseFiles(mimeTypes: string[], maxFileCount: number): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  input.multiple = maxFileCount > 1;
  input.hidden = true;
  document.body.append(input);
  return new Promise((resolve) => {
    const handleClose = (): void => {
      input.remove();
      resolve(Array.from(input.files ?? []).slice(0, maxFileCount));
    };
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}
