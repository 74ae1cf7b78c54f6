import React, { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { getImageAccessibilityProps } from '../../components/imageAccessibility';
import { InlineMessage } from '../../components/InlineMessage';
import { Screen } from '../../components/Screen';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import type { Theme } from '../../constants/theme';
import { useSnapsByDate } from '../../hooks/diary/useSnapsByDate';
import { useAccount } from '../../hooks/useAccount';
import { useViewExport } from '../../hooks/useViewExport';
import type { ScreenProps } from '../../types/navigation';
import { formatMonth } from '../../utils/dateFormats';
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
            onPress={share.run}
          />
          <Button
            variant="text"
            icon="download-outline"
            label="Save to Photos"
            isDisabled={isGalleryDenied}
            isBusy={save.isRunning}
            onPress={save.run}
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
      <AppText variant="footnote" color="textSecondary" align="center">
        Your private snaps are on it too.
      </AppText>
      <View {...getImageAccessibilityProps(`Poster of ${formatMonth(month)}`)} style={styles.frame}>
        <MonthlyPoster
          ref={posterRef}
          month={month}
          handle={profile.handle}
          snapsByDate={snapsByDate}
        />
      </View>
    </Screen>
  );
};

const createStyles = ({ radii, shadow }: Theme) =>
  StyleSheet.create({
    content: { justifyContent: 'center' },
    frame: { overflow: 'hidden', borderRadius: radii.card, ...shadow },
  });
