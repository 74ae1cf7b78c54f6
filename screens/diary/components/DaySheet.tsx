import React, { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { InlineMessage } from '../../../components/InlineMessage';
import { Sheet } from '../../../components/Sheet';
import { useDayDraft } from '../../../hooks/diary/useDayDraft';
import { useLookResolver } from '../../../hooks/diary/useDayLooks';
import { useDayOutfitActions } from '../../../hooks/diary/useDayOutfitActions';
import { useSnapsByDate } from '../../../hooks/diary/useSnapsByDate';
import { useTrips } from '../../../hooks/diary/useTrips';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTodayDate } from '../../../hooks/useTodayDate';
import { formatDayHeading } from '../../../utils/dateFormats';
import type { DayLooks } from '../../../utils/diary/dayLooks';
import { describeDay, getSaveLabel } from '../../../utils/diary/dayTexts';
import { includesDate } from '../../../utils/diary/trips';
import { DayActions, type DayAction } from './DayActions';
import { DaySnapRow } from './DaySnapRow';
import { ItemThumbnails } from './ItemThumbnails';
import { LookPreview } from './LookPreview';
import { LookSummary } from './LookSummary';
import { OutfitChoiceRow } from './OutfitChoiceRow';
import { WornOutfitSheet, type OutfitSource } from './WornOutfitSheet';

interface DaySheetProps {
  date: string;
  dayLooks: DayLooks;
  onClose: () => void;
}

/** Plans a future day, or logs any other. It is open while it is mounted. */
export const DaySheet: React.FC<DaySheetProps> = ({ date, dayLooks, onClose }) => {
  const navigation = useAppNavigation();
  const todayDate = useTodayDate();
  const resolveLook = useLookResolver();
  const snaps = useSnapsByDate().get(date) ?? [];
  const trip = useTrips().records.find((record) => includesDate(record, date));
  const dayLook = dayLooks.get(date);
  const isFuture = date > todayDate;
  const draft = useDayDraft(dayLook, isFuture);
  const { save, remove } = useDayOutfitActions(date, dayLook, onClose);
  const [pickerSource, setPickerSource] = useState<OutfitSource | null>(null);
  const { choice } = draft;
  const look = draft.isChanged && choice ? resolveLook(choice.wornOutfit) : dayLook;
  const previewedLook = draft.isQuickChoice ? undefined : look;
  const hasPreview = previewedLook && (snaps.length === 0 || draft.isChanged || !dayLook?.hasSnap);
  const errorMessage = save.errorMessage ?? remove.errorMessage;

  const createLink = (navigate: () => void) => (): void => {
    onClose();
    navigate();
  };
  const outfitAction: DayAction = {
    icon: 'body-outline',
    label: 'Choose outfit',
    onPress: () => setPickerSource('outfits'),
  };
  const itemsAction: DayAction = {
    icon: 'shirt-outline',
    label: 'Choose items',
    onPress: () => setPickerSource('items'),
  };
  const snapAction: DayAction = {
    icon: 'camera-outline',
    label: snaps.length > 0 ? 'Add a snap' : 'Add photo',
    onPress: createLink(() => navigation.navigate('SnapCamera', { date })),
  };
  const tripAction: DayAction = {
    icon: 'airplane-outline',
    label: trip ? 'Packing list' : 'Start a trip',
    onPress: createLink(() =>
      trip
        ? navigation.navigate('Trip', { tripId: trip.id })
        : navigation.navigate('TripForm', { startDate: date }),
    ),
  };
  const actions = [itemsAction, isFuture ? tripAction : snapAction];

  const renderMainButton = (): React.ReactNode =>
    !choice && (dayLook || snaps.length > 0) ? (
      <Button label="Done" onPress={onClose} />
    ) : (
      <Button
        icon={isFuture ? 'calendar' : 'checkmark'}
        label={getSaveLabel(date, todayDate)}
        isDisabled={!choice}
        isBusy={save.isRunning}
        onPress={() => choice && save.runAction(choice)}
      />
    );

  return (
    <>
      <Sheet
        hasTitleBar
        label={formatDayHeading(date, todayDate)}
        isVisible={pickerSource === null}
        onClose={onClose}
        footer={
          <>
            {errorMessage && <InlineMessage message={errorMessage} />}
            {renderMainButton()}
          </>
        }
      >
        <AppText variant="footnote" color="textSecondary" style={styles.subtitle}>
          {[trip?.name, describeDay(draft.isChanged ? undefined : dayLook, date, todayDate)]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
        {snaps.length > 0 && (
          <DaySnapRow
            snaps={snaps}
            onOpen={({ id }) =>
              createLink(() => navigation.navigate('SnapDetail', { snapId: id }))()
            }
          />
        )}
        {hasPreview && <LookPreview look={previewedLook} scale={2} />}
        {previewedLook ? (
          <LookSummary look={previewedLook}>
            {!hasPreview && <ItemThumbnails items={previewedLook.items} size={34} />}
            {hasPreview && !draft.isChanged && (
              <Button
                variant="text"
                label="Remove"
                isBusy={remove.isRunning}
                onPress={remove.runAction}
              />
            )}
          </LookSummary>
        ) : (
          <OutfitChoiceRow
            date={date}
            dayLooks={dayLooks}
            selectedOutfit={choice?.wornOutfit}
            onSelect={draft.selectQuickChoice}
            onSeeAll={outfitAction.onPress}
          />
        )}
        <DayActions
          isCompact={previewedLook !== undefined}
          actions={previewedLook ? [outfitAction, ...actions] : actions}
        />
      </Sheet>
      {pickerSource && (
        <WornOutfitSheet
          isVisible
          title={isFuture ? 'What will you wear?' : undefined}
          initialSource={pickerSource}
          wornOutfit={draft.wornOutfit}
          onChange={draft.changeOutfit}
          onClose={() => setPickerSource(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ subtitle: { marginTop: -12 } });
