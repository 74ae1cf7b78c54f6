import React, { useEffect, useState } from 'react';
import { TOKENS_PER_IMAGE } from '../../../common/tokens';
import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { FadeInView } from '../../../components/FadeInView';
import { useSaveFilm, type SnapChoices } from '../../../hooks/diary/useSaveSnap';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServices } from '../../../hooks/useServices';
import type { WornOutfit } from '../../../types/records';
import { OutfitChoiceCard } from './OutfitChoiceCard';
import { SnapMedia } from './SnapMedia';
import { REVIEW_MEDIA_STYLE, SnapReviewForm } from './SnapReviewForm';

interface FilmReviewProps {
  jobId: string;
  /** The film's PNG in base64. */
  render: string;
  date: string;
  wornOutfit: WornOutfit;
  deleteJob: () => Promise<void>;
}

/** A finished film. Its job stays stored until the user saves it or confirms discarding it. */
export const FilmReview: React.FC<FilmReviewProps> = ({ date, wornOutfit, ...film }) => {
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const leaveGuard = useLeaveGuard(true);
  const save = useSaveFilm(film, leaveGuard);
  const [choices, setChoices] = useState<SnapChoices>({ date, wornOutfit, visibility: 'friends' });
  const discard = useAsyncAction(async () => {
    await film.deleteJob();
    leaveGuard.confirmLeave();
  }, 'inline');
  const handleKeepForLater = (): void => {
    leaveGuard.allowLeave();
    navigation.popTo('Tabs', { screen: 'MyPage' });
  };

  useEffect(() => haptics.playEffect('success'), [haptics]);

  return (
    <>
      <SnapReviewForm
        noun="film"
        choices={choices}
        onChange={setChoices}
        save={save}
        media={
          <FadeInView style={REVIEW_MEDIA_STYLE}>
            <SnapMedia
              uri={`data:image/png;base64,${film.render}`}
              mode="aiFilm"
              mediaType="photo"
              durationMs={null}
              style={REVIEW_MEDIA_STYLE}
            />
          </FadeInView>
        }
        outfitCard={<OutfitChoiceCard wornOutfit={wornOutfit} />}
      />
      <ConfirmationSheet
        isDestructive
        isVisible={leaveGuard.isConfirming && !save.isRunning}
        isBusy={discard.isRunning}
        error={discard.errorMessage}
        title="Leave without saving?"
        message={`This film cost ${TOKENS_PER_IMAGE} tokens, and discarding it won’t bring them back.`}
        confirmLabel="Discard film"
        cancelLabel="Back to my film"
        onConfirm={discard.run}
        onCancel={leaveGuard.cancelLeave}
      >
        <Button
          variant="secondary"
          label="Keep it for later"
          isDisabled={discard.isRunning}
          onPress={handleKeepForLater}
        />
      </ConfirmationSheet>
    </>
  );
};
