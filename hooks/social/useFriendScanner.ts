import { useRef, useState } from 'react';
import { AppError } from '../../common/errors';
import { parseFriendLink } from '../../utils/social/friendLinks';
import { useAsyncAction } from '../useAsyncAction';
import { useFriendActions } from './useFriendActions';

interface FriendScanner {
  /** Sends one request per code, however often the camera reports it. */
  handleQrCode: (text: string) => void;
  /** Lets the codes that were refused be scanned again. */
  resetScanner: () => void;
  isSending: boolean;
  isSent: boolean;
  errorMessage: string | null;
}

export function useFriendScanner(): FriendScanner {
  const { sendRequest } = useFriendActions();
  const scannedTextsRef = useRef(new Set<string>());
  const [isSent, setIsSent] = useState(false);

  const request = useAsyncAction(async (text: string) => {
    scannedTextsRef.current.add(text);
    const handle = parseFriendLink(text);
    if (!handle) throw new AppError('foreignQrCode', 'text is not a friend link');
    await sendRequest(handle);
    setIsSent(true);
  }, 'inline');

  return {
    handleQrCode(text) {
      if (!isSent && !scannedTextsRef.current.has(text)) request.runAction(text);
    },
    resetScanner() {
      scannedTextsRef.current.clear();
      request.clearError();
    },
    isSending: request.isRunning,
    isSent,
    errorMessage: request.errorMessage,
  };
}
