import React, { useEffect, useState } from 'react';
import type { SceneRefusal } from '../../../common/film/filmPlace';
import type { TimeOfDay } from '../../../common/scenes/sceneConfig';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { InlineMessage } from '../../../components/InlineMessage';
import { useFilmReview } from '../../../hooks/diary/useFilmReview';
import { useSaveFilm } from '../../../hooks/diary/useSaveSnap';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSnaps } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import type { FilmContext } from '../../../types/aiJobRecords';
import type { FinishedAiJob } from '../../aiJobs/components/AiJobFrame';
import { FilmLeaveSheet } from './FilmLeaveSheet';
import { FilmOutfitCard } from './FilmOutfitCard';
import { FilmOutfitSheet } from './FilmOutfitSheet';
import { FilmPreview } from './FilmPreview';
import { FilmScenePicker } from './FilmScenePicker';
import { SnapMedia } from './SnapMedia';
import { REVIEW_MEDIA_STYLE, SnapReviewForm } from './SnapReviewForm';
import { WholeFilmSheet } from './WholeFilmSheet';

const REFUSAL_MESSAGES: Record<SceneRefusal, string> = {
  tooClose: 'Step back to get your own scene.',
  notUpright: 'Hold the phone upright to get your own scene.',
  possibleFace: 'Your own scene might show a face, so we left it out.',
};

const LIGHT_OPTIONS: Record<TimeOfDay, { label: string; icon: IconName; next: TimeOfDay }> = {
  day: { label: 'Day', icon: 'sunny-outline', next: 'golden' },
  golden: { label: 'Sunset', icon: 'partly-sunny-outline', next: 'night' },
  night: { label: 'Night', icon: 'moon-outline', next: 'day' },
};

interface FilmReviewProps {
  film: FinishedAiJob<'film'>;
  context: FilmContext;
}

/** A finished film. Its job stays stored until the user saves it or confirms discarding it. */
export const FilmReview: React.FC<FilmReviewProps> = ({ film, context }) => {
  const { job, result, deleteJob } = film;
  const { haptics } = useServices();
  const leaveGuard = useLeaveGuard(true);
  const review = useFilmReview(job, context, result);
  const { choices, changeChoices, scene, spriteConfig, wornOutfit, encodePng } = review;
  const save = useSaveFilm({ jobId: job.id, encodePng, deleteJob }, leaveGuard);
  const [openSheet, setOpenSheet] = useState<'outfit' | 'wholeFilm' | null>(null);
  // A save that failed half-way has already stored the picture, which a retry does not replace.
  const isPictureStored = useSnaps().records.some(({ id }) => id === job.id) && !save.isRunning;
  const editableScene = isPictureStored ? null : scene;
  const ownScene = result.place?.ownScene;
  const hasPhotoClothes = !!context.isOutfitFromPhoto && result.spriteConfig.garments.length > 0;
  const lacksClothes = review.isOutfitFromPhoto && !hasPhotoClothes;
  const light = LIGHT_OPTIONS[choices.timeOfDay];
  const closeSheet = (): void => setOpenSheet(null);

  useEffect(() => haptics.playEffect('success'), [haptics]);

  return (
    <>
      <SnapReviewForm
        noun="film"
        choices={{
          date: choices.date,
          visibility: choices.visibility,
          caption: choices.caption,
          wornOutfit,
        }}
        onChange={({ date, visibility, caption }) => changeChoices({ date, visibility, caption })}
        save={save}
        headerAction={
          scene && (
            <IconButton
              icon="expand-outline"
              label="See the whole film"
              onPress={() => setOpenSheet('wholeFilm')}
            />
          )
        }
        media={
          scene ? (
            <FilmPreview scene={scene} spriteConfig={spriteConfig} />
          ) : (
            <SnapMedia
              uri={`data:image/png;base64,${result.render}`}
              mode="aiFilm"
              mediaType="photo"
              durationMs={null}
              style={REVIEW_MEDIA_STYLE}
            />
          )
        }
        mediaAction={
          editableScene &&
          editableScene.name !== 'own' && (
            <Button
              variant="overlay"
              size="small"
              icon={light.icon}
              label={light.label}
              accessibilityLabel={`${light.label}, change light`}
              isDisabled={save.isRunning}
              onPress={() => changeChoices({ timeOfDay: light.next })}
            />
          )
        }
        outfitCard={
          <>
            {lacksClothes && (
              <InlineMessage
                tone="warning"
                title="No clothes found."
                message="Your avatar wears its basics until you pick an outfit."
              />
            )}
            {editableScene && (
              <FilmScenePicker
                scenes={review.scenes}
                selectedName={editableScene.name}
                onSelect={(name) => save.isRunning || changeChoices({ scene: name })}
              />
            )}
            {ownScene && 'refusal' in ownScene && (
              <InlineMessage isPlain tone="info" message={REFUSAL_MESSAGES[ownScene.refusal]} />
            )}
            <FilmOutfitCard
              wornOutfit={review.isOutfitFromPhoto && hasPhotoClothes ? null : wornOutfit}
              photoUri={film.photoUri}
              isDisabled={save.isRunning}
              onPress={editableScene ? () => setOpenSheet('outfit') : undefined}
            />
          </>
        }
      />
      {scene && (
        <WholeFilmSheet
          isVisible={openSheet === 'wholeFilm'}
          scene={scene}
          spriteConfig={spriteConfig}
          onClose={closeSheet}
        />
      )}
      <FilmOutfitSheet
        isVisible={openSheet === 'outfit'}
        wornOutfit={review.isOutfitFromPhoto ? null : wornOutfit}
        canWearPhoto={hasPhotoClothes}
        onChange={review.changeOutfit}
        onClose={closeSheet}
      />
      <FilmLeaveSheet
        isVisible={leaveGuard.isConfirming && !save.isRunning}
        leaveGuard={leaveGuard}
        storeChoices={review.storeChoices}
        deleteJob={deleteJob}
      />
    </>
  );
};
