export interface PickedFile {
  uri: string;
  name: string;
}

/** Exchange with other apps. Dismissing a system sheet is not an error. */
export interface Sharing {
  /** Opens the system share sheet. Rejects with 'sharingUnavailable'. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  openUrl(url: string): Promise<void>;
}
