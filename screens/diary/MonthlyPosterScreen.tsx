import React, { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { getImageAccessibilityProps } from '../../components/imageAccessibility';
import { InlineMessage } from '../../components/InlineMessage';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import type { Theme } from '../../constants/theme';
import { useDayLooks } from '../../hooks/diary/useDayLooks';
import { useSnapsByDate } from '../../hooks/diary/useSnapsByDate';
import { useAccount } from '../../hooks/useAccount';
import { useViewExport } from '../../hooks/useViewExport';
import type { ScreenProps } from '../../types/navigation';
import { getMonth } from '../../utils/calendarDates';
import { formatMonth } from '../../utils/dateFormats';
import { collectPosterDays, isPrivatePicture } from '../../utils/diary/posterLooks';
import { useThemedStyles } from '../../utils/theme';
import { MonthlyPoster, POSTER_SIZE } from './components/MonthlyPoster';

export const MonthlyPosterScreen: React.FC<ScreenProps<'MonthlyPoster'>> = ({
  navigation,
  route,
}) => {
  const { month } = route.params;
  const styles = useThemedStyles(createStyles);
  const { profile } = useAccount();
  const snapsByDate = useSnapsByDate();
  const [includesPrivate, setIncludesPrivate] = useState(false);
  const days = collectPosterDays(month, snapsByDate, useDayLooks(), includesPrivate);
  const hasPrivatePictures = [...snapsByDate].some(
    ([date, snaps]) => getMonth(date) === month && snaps.some(isPrivatePicture),
  );
  const posterRef = useRef<View>(null);
  const { share, save, galleryPermission } = useViewExport(posterRef, POSTER_SIZE);
  const isGalleryDenied = galleryPermission.status === 'denied';

  return (
    <Screen
      isScrollable
      header={<Header title="Monthly poster" onClose={() => navigation.goBack()} />}
      contentStyle={styles.content}
      footer={
        <>
          <Button
            icon="share-outline"
            label="Share poster"
            isBusy={share.isRunning}
            onPress={share.runAction}
          />
          <Button
            variant="text"
            icon="download-outline"
            label="Save to Photos"
            isDisabled={isGalleryDenied}
            isBusy={save.isRunning}
            onPress={save.runAction}
          />
        </>
      }
    >
      {isGalleryDenied && (
        <InlineMessage
          tone="warning"
          message={ERROR_MESSAGES.galleryPermissionDenied}
          action={{ label: 'Open Settings', onPress: galleryPermission.openSettings }}
        />
      )}
      {hasPrivatePictures && (
        <ListGroup>
          <ListRow
            icon="lock-closed-outline"
            title="Add private snaps"
            subtitle={
              includesPrivate
                ? 'Anyone who gets the poster sees them.'
                : 'Those days show pixel you, or stay empty.'
            }
            switchValue={includesPrivate}
            onPress={() => setIncludesPrivate(!includesPrivate)}
          />
        </ListGroup>
      )}
      <View {...getImageAccessibilityProps(`Poster of ${formatMonth(month)}`)} style={styles.frame}>
        <MonthlyPoster ref={posterRef} month={month} handle={profile.handle} days={days} />
      </View>
    </Screen>
  );
};

const createStyles = ({ radii, shadow }: Theme) =>
  StyleSheet.create({
    content: { justifyContent: 'center' },
    frame: { overflow: 'hidden', borderRadius: radii.card, ...shadow },
  });
