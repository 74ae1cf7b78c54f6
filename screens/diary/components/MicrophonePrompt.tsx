import { useEffect } from 'react';

/** Asks for the microphone when it mounts, so that no system prompt interrupts a recording. */
export function MicrophonePrompt({ requestOnce }: { requestOnce: () => void }): null {
  useEffect(requestOnce, [requestOnce]);
  return null;
}
