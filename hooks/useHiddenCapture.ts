import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { AppError } from '../common/errors';
import type { CaptureOptions } from '../services/ImageProcessor';
import type { Photo } from '../types/media';
import { useServices } from './useServices';

/** Content to mount for a capture. Its view must call one of the callbacks. */
export interface CaptureRequest<Content> {
  content: Content;
  viewRef: RefObject<View | null>;
  onReady: () => void;
  onError: () => void;
}

interface HiddenCapture<Content> {
  /** Non-null while the content's view must be mounted. */
  request: CaptureRequest<Content> | null;
  captureContent: (content: Content, options: CaptureOptions) => Promise<Photo>;
}

/** Has the platform draw and encode a view that is mounted only for that purpose. */
export function useHiddenCapture<Content>(): HiddenCapture<Content> {
  const { imageProcessor } = useServices();
  const viewRef = useRef<View>(null);
  const [request, setRequest] = useState<CaptureRequest<Content> | null>(null);

  const mountContent = (content: Content): Promise<void> =>
    new Promise((resolve, reject) =>
      setRequest({
        content,
        viewRef,
        onReady: () => resolve(),
        onError: () => reject(new AppError('unsupportedImage', 'content failed to load')),
      }),
    );

  const captureContent = async (content: Content, options: CaptureOptions): Promise<Photo> => {
    try {
      await mountContent(content);
      return await imageProcessor.captureView(viewRef, options);
    } finally {
      setRequest(null);
    }
  };

  return { request, captureContent };
}
