import React, { useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { InlineMessage } from '../../../components/InlineMessage';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { Theme } from '../../../constants/theme';
import type { SnapChoices } from '../../../hooks/diary/useSaveSnap';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { AsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTodayDate } from '../../../hooks/useTodayDate';
import type { Visibility } from '../../../types/records';
import { formatDateTitle, formatRelativeDate } from '../../../utils/dateFormats';
import { useThemedStyles } from '../../../utils/theme';
import { VISIBILITY_OPTIONS } from '../../social/components/SnapSharingPanel';
import { CaptionField } from './CaptionField';
import { DateSheet } from './DateSheet';

function describeVisibility(visibility: Visibility, isFilm: boolean, isOnline: boolean): string {
  if (visibility === 'private') return 'Only you. It stays on this phone.';
  if (!isOnline) return 'You’re offline. Friends will see it once you reconnect.';
  return isFilm
    ? 'Friends see the pixel art, never your photo.'
    : 'Friends can see it and like it.';
}

interface SnapReviewFormProps {
  noun: 'snap' | 'film';
  choices: SnapChoices;
  onChange: (choices: SnapChoices) => void;
  save: AsyncAction<[SnapChoices]>;
  /** Fills the space that the controls leave. */
  media: React.ReactNode;
  /** Lies over the media's lower right corner. */
  mediaAction?: React.ReactNode;
  headerAction?: React.ReactNode;
  outfitCard: React.ReactNode;
}

export const REVIEW_MEDIA_STYLE: ViewStyle = { position: 'absolute', inset: 0 };

/** The last step before a snap is saved: its day, outfit and caption, and who can see it. */
export const SnapReviewForm: React.FC<SnapReviewFormProps> = ({
  noun,
  choices,
  onChange,
  save,
  media,
  mediaAction,
  headerAction,
  outfitCard,
}) => {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const todayDate = useTodayDate();
  const isOnline = useIsOnline();
  const [isDateSheetVisible, setIsDateSheetVisible] = useState(false);
  const { date, visibility } = choices;
  const dateLabel = formatRelativeDate(date, todayDate, 'D MMM');
  const title = date === todayDate ? `Today’s ${noun}` : formatDateTitle(date, todayDate);

  return (
    <Screen
      isScrollable
      header={
        <Header title={title} onBack={() => navigation.goBack()}>
          {headerAction}
        </Header>
      }
      footer={
        <>
          {save.errorMessage && <InlineMessage message={save.errorMessage} />}
          <Button
            label="Save snap"
            isBusy={save.isRunning}
            onPress={() => save.runAction(choices)}
          />
        </>
      }
    >
      <View style={styles.mediaArea}>
        {media}
        <View style={styles.mediaActions}>
          <Button
            variant="overlay"
            size="small"
            icon="calendar-outline"
            label={dateLabel}
            accessibilityLabel={`${dateLabel}, change day`}
            isDisabled={save.isRunning}
            onPress={() => setIsDateSheetVisible(true)}
          />
          {mediaAction}
        </View>
      </View>
      {outfitCard}
      <CaptionField
        caption={choices.caption}
        visibility={visibility}
        onChange={(caption) => onChange({ ...choices, caption })}
      />
      <View style={styles.visibility}>
        <AppText variant="label">Who can see this?</AppText>
        <SegmentedControl
          label="Who can see this?"
          options={VISIBILITY_OPTIONS}
          value={visibility}
          isDisabled={save.isRunning}
          onChange={(value) => onChange({ ...choices, visibility: value })}
        />
        <AppText variant="footnote" color="textSecondary">
          {describeVisibility(visibility, noun === 'film', isOnline)}
        </AppText>
      </View>
      <DateSheet
        isVisible={isDateSheetVisible}
        selectedDate={date}
        todayDate={todayDate}
        onSelect={(value) => onChange({ ...choices, date: value })}
        onClose={() => setIsDateSheetVisible(false)}
      />
    </Screen>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    mediaArea: { flexGrow: 1, minHeight: 180, justifyContent: 'flex-end' },
    mediaActions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      gap: spacing.sm,
      margin: spacing.md,
    },
    visibility: { gap: spacing.sm },
  });
