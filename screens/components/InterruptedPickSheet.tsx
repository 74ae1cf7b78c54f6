import React, { useEffect, useState } from 'react';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import type { Photo } from '../../types/media';
import { getTodayDate } from '../../utils/calendarDates';
import { formatCount } from '../../utils/format';

/** Offers the photos that were picked while Android ended the app, and with it their screen. */
export const InterruptedPickSheet: React.FC = () => {
  const { gallery, reportError } = useServices();
  const navigation = useAppNavigation();
  const [photos, setPhotos] = useState<Photo[]>([]);
  const [isClosed, setIsClosed] = useState(false);

  useEffect(() => {
    gallery.takeInterruptedPick().then(setPhotos, reportError);
  }, [gallery, reportError]);

  const addToCloset = (): void => {
    setIsClosed(true);
    navigation.navigate('AddItem', { photos });
  };
  const saveAsSnap = (): void => {
    setIsClosed(true);
    const capture = { mediaType: 'photo', ...photos[0] } as const;
    navigation.navigate('SnapReview', { capture, date: getTodayDate() });
  };

  return (
    <Sheet
      isVisible={photos.length > 0 && !isClosed}
      label={`You picked ${formatCount(photos.length, 'photo')}`}
      hasTitleBar
      onClose={() => setIsClosed(true)}
    >
      <AppText color="textSecondary">
        Your phone closed Pixdrobe while you were choosing. Carry on from here.
      </AppText>
      <ListGroup color="background">
        <ListRow icon="shirt-outline" title="Find my clothes" onPress={addToCloset} />
        {photos.length === 1 && (
          <ListRow icon="camera-outline" title="Make it a snap" onPress={saveAsSnap} />
        )}
      </ListGroup>
    </Sheet>
  );
};
