import { setStringAsync } from 'expo-clipboard';
import type { Sharing } from '../../services/Sharing';
import { chooseFiles, createBlobUri, downloadFile } from './blobs';

const NOTICE_DURATION_MS = 4000;
const NOTICE_STYLE = `position: fixed; top: 4px; left: 50%; transform: translateX(-50%);
  z-index: 1000; width: max-content; max-width: 340px; padding: 6px 12px; border-radius: 12px;
  background: #22262e; color: white; font: 12px/16px system-ui; pointer-events: none`;

function showNotice(text: string): void {
  const notice = document.createElement('div');
  notice.role = 'status';
  notice.textContent = text;
  notice.style.cssText = NOTICE_STYLE;
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}

async function writeClipboard(text: string, noticeLabel: string): Promise<void> {
  await setStringAsync(text);
  showNotice(`${noticeLabel}: ${text}`);
}

export const browserSharing: Sharing = {
  shareFile: downloadFile,
  shareText: (text) => writeClipboard(text, 'Shared to the clipboard'),
  copyText: (text) => writeClipboard(text, 'Clipboard'),
  async pickFile(mimeTypes) {
    const [file] = await chooseFiles(mimeTypes, 1);
    return file ? { uri: createBlobUri(file, file.name), name: file.name } : null;
  },
  openUrl(url) {
    window.open(url, '_blank', 'noopener');
    return Promise.resolve();
  },
};
