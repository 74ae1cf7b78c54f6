import { useIsFocused } from '@react-navigation/native';
import React, { useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { useFilmOutfit } from '../../hooks/diary/useFilmOutfit';
import { useMoveToDay, useOutfitOfDay } from '../../hooks/diary/useOutfitOfDay';
import { useSaveCapture, type SnapChoices } from '../../hooks/diary/useSaveSnap';
import { useStartFilm } from '../../hooks/diary/useStartFilm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../types/navigation';
import { isWornOutfitEmpty, NO_WORN_OUTFIT } from '../../utils/diary/wornOutfits';
import { FilmOutfitSheet } from './components/FilmOutfitSheet';
import { FilmPhotoSheet } from './components/FilmPhotoSheet';
import { OutfitChoiceCard } from './components/OutfitChoiceCard';
import { SnapMedia } from './components/SnapMedia';
import { REVIEW_MEDIA_STYLE, SnapReviewForm } from './components/SnapReviewForm';
import { WornOutfitSheet } from './components/WornOutfitSheet';

export const SnapReviewScreen: React.FC<ScreenProps<'SnapReview'>> = ({ navigation, route }) => {
  const { capture, date } = route.params;
  // Saving a film of this photo closes this screen too, from the screen above it.
  const leaveGuard = useLeaveGuard(useIsFocused());
  const save = useSaveCapture(capture, leaveGuard);
  const { startFilm, isStarting } = useStartFilm();
  const outfitOfDay = useOutfitOfDay(date);
  const moveToDay = useMoveToDay();
  const [choices, setChoices] = useState<SnapChoices>({
    date,
    wornOutfit: outfitOfDay ?? NO_WORN_OUTFIT,
    visibility: 'private',
  });
  const [isOutfitSheetVisible, setIsOutfitSheetVisible] = useState(false);
  const [isFilmSheetVisible, setIsFilmSheetVisible] = useState(false);
  const [isFilmOutfitSheetVisible, setIsFilmOutfitSheetVisible] = useState(false);
  const { wornOutfit } = choices;
  const [filmOutfit, setFilmOutfit] = useFilmOutfit(wornOutfit);
  const isPhoto = capture.mediaType === 'photo';

  return (
    <>
      <SnapReviewForm
        noun="snap"
        choices={choices}
        onChange={(changed) => setChoices({ ...changed, ...moveToDay(choices, changed.date) })}
        save={save}
        headerAction={
          isPhoto && (
            <IconButton
              icon="sparkles"
              color="aiText"
              label="Make an AI Film"
              isDisabled={save.isRunning || isStarting}
              onPress={() => setIsFilmSheetVisible(true)}
            />
          )
        }
        media={
          <SnapMedia
            uri={capture.uri}
            mode="normal"
            mediaType={capture.mediaType}
            durationMs={isPhoto ? null : capture.durationMs}
            style={REVIEW_MEDIA_STYLE}
          />
        }
        mediaAction={
          <Button
            variant="overlay"
            size="small"
            icon="refresh"
            label="Retake"
            isDisabled={save.isRunning}
            onPress={() => navigation.goBack()}
          />
        }
        outfitCard={
          <OutfitChoiceCard
            wornOutfit={isWornOutfitEmpty(wornOutfit) ? null : wornOutfit}
            hint="Outfit or items"
            isDisabled={save.isRunning}
            onPress={() => setIsOutfitSheetVisible(true)}
          />
        }
      />
      <WornOutfitSheet
        isVisible={isOutfitSheetVisible}
        wornOutfit={wornOutfit}
        onChange={(value) => setChoices({ ...choices, wornOutfit: value })}
        onClose={() => setIsOutfitSheetVisible(false)}
      />
      <FilmPhotoSheet
        photoUri={isFilmSheetVisible ? capture.uri : null}
        wornOutfit={filmOutfit?.wornOutfit ?? null}
        onChangeOutfit={() => setIsFilmOutfitSheetVisible(true)}
        onConfirm={(photoUri) => startFilm(photoUri, choices.date, filmOutfit)}
        onClose={() => setIsFilmSheetVisible(false)}
      />
      <FilmOutfitSheet
        isVisible={isFilmOutfitSheetVisible}
        wornOutfit={filmOutfit?.wornOutfit ?? null}
        onChange={setFilmOutfit}
        onClose={() => setIsFilmOutfitSheetVisible(false)}
      />
      <ConfirmationSheet
        isDestructive
        isVisible={leaveGuard.isConfirming && !save.isRunning}
        title={`Discard this ${capture.mediaType}?`}
        message="It isn’t in your diary yet."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        onConfirm={leaveGuard.confirmLeave}
        onCancel={leaveGuard.cancelLeave}
      />
    </>
  );
};
