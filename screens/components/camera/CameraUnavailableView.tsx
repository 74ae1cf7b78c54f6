import React from 'react';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { StateView } from '../../../components/StateView';
import type { IllustrationName } from '../../../constants/illustrations';

interface CameraUnavailableViewProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
  onClose: () => void;
  onPickPhotos?: () => void;
}

/** Replaces the camera while its permission is denied or after it failed to start. */
export const CameraUnavailableView: React.FC<CameraUnavailableViewProps> = ({
  illustration,
  title,
  message,
  action,
  onClose,
  onPickPhotos,
}) => (
  <Screen
    isScrollable
    header={<Header onClose={onClose} />}
    footer={
      <>
        <Button {...action} />
        {onPickPhotos && <Button variant="text" label="Pick from photos" onPress={onPickPhotos} />}
      </>
    }
  >
    <StateView isAlert illustration={illustration} title={title} message={message} />
  </Screen>
);
