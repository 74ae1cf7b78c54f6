import { useIsFocused } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Illustration } from '../../../components/Illustration';
import { RefundBadge } from '../../../components/RefundBadge';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import { useIsWindowShort } from '../../../components/useIsWindowShort';
import { COMPACT_FONT_SCALE_LIMIT } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import type { AiJobRecord } from '../../../types/aiJobRecords';
import { DiscardPhotoSheet } from '../../aiJobs/components/DiscardPhotoSheet';
import { BalanceButton } from '../../components/BalanceButton';
import { MarkItemView } from './MarkItemView';

interface NoClothingViewProps {
  title: string;
  job: AiJobRecord;
  /** False when the job removes the background of an item, which keeps its photo. */
  isForNewItems: boolean;
}

/** A photo in which AI found nothing. The user can mark the item, or add the photo as it is. */
export const NoClothingView: React.FC<NoClothingViewProps> = ({ title, job, isForNewItems }) => {
  const navigation = useAppNavigation();
  const leaveGuard = useLeaveGuard(useIsFocused() && isForNewItems);
  const isTextLarge = useIsTextLarge();
  const isWindowShort = useIsWindowShort();
  useAnnouncement('No clothing found. Show us where it is.');

  const changePhoto = (): void => {
    leaveGuard.allowLeave();
    navigation.replace('AddItem');
  };

  return (
    <MarkItemView
      job={job}
      allowLeave={leaveGuard.allowLeave}
      header={
        <Header title={title} onClose={() => navigation.goBack()}>
          <BalanceButton />
        </Header>
      }
      otherActions={
        isForNewItems && (
          <View style={styles.otherActions}>
            <Button
              variant="secondary"
              label="Add without AI"
              onPress={() => navigation.navigate('AddWithoutAi', { photoIds: [job.id] })}
              style={styles.freeButton}
            />
            <IconButton
              variant="tint"
              icon="images-outline"
              label="Try another photo"
              onPress={changePhoto}
            />
          </View>
        )
      }
    >
      <View style={styles.heading}>
        <View style={styles.texts}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            No clothing found
          </AppText>
          <AppText color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            Show us where it is.
          </AppText>
          {job.refundedTokens > 0 && (
            <View>
              <RefundBadge tokenCount={job.refundedTokens} />
            </View>
          )}
        </View>
        {!isTextLarge && !isWindowShort && <Illustration name="state-no-clothing-found" />}
      </View>
      <DiscardPhotoSheet guard={leaveGuard} />
    </MarkItemView>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1, alignItems: 'flex-start', gap: 4 },
  otherActions: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 4 },
  freeButton: { flex: 1 },
});
