import React, { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CANDIDATE_COUNT } from '../../../common/aiJobs';
import { TOKENS_PER_IMAGE } from '../../../common/tokens';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FadeInView } from '../../../components/FadeInView';
import { Header } from '../../../components/Header';
import { InlineMessage } from '../../../components/InlineMessage';
import { Screen } from '../../../components/Screen';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { describeInterruption } from '../../../constants/aiJobTexts';
import { useCandidateReview } from '../../../hooks/addItem/useCandidateReview';
import { useCardLayout } from '../../../hooks/addItem/useCardLayout';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServices } from '../../../hooks/useServices';
import { findDressHalves, getDraftKey, mergeDrafts } from '../../../utils/addItem/candidateDrafts';
import { formatCount } from '../../../utils/format';
import type { FinishedAiJob } from '../../aiJobs/components/AiJobFrame';
import { BalanceButton } from '../../components/BalanceButton';
import { CandidateCard } from './CandidateCard';
import { CandidateSheet } from './CandidateSheet';
import { CELL_PADDING } from './cardStyles';
import { DetectionPhoto } from './DetectionPhoto';
import { KeepFooter } from './KeepFooter';
import { KeepForLaterSheet } from './KeepForLaterSheet';

function describeChoice(draftCount: number, isForItem: boolean): string {
  if (isForItem) {
    return draftCount > 1 ? 'Tick every part of this piece.' : 'This will replace its picture.';
  }
  return draftCount > 1
    ? 'Tap a name to edit it, or to merge two pieces.'
    : 'Tap the name to edit it.';
}

interface CandidateReviewProps {
  finishedJob: FinishedAiJob<'candidates'>;
}

/** What AI found in one photo, for the user to tick, edit and keep. */
export const CandidateReview: React.FC<CandidateReviewProps> = ({ finishedJob }) => {
  const { haptics } = useServices();
  const { job, photoUri, interruptionCode } = finishedJob;
  const { candidates } = finishedJob.result;
  const navigation = useAppNavigation();
  const review = useCandidateReview(job, candidates, finishedJob.drafts);
  const { targetItem, drafts, setDrafts, keep } = review;
  const leaveGuard = useLeaveGuard(review.isUndecided && !keep.isRunning);
  const [editedKey, setEditedKey] = useState<number | null>(null);
  const isBusy = keep.isRunning || !review.isUndecided;
  const isSingleColumn = useCardLayout().columnCount === 1 || drafts.length === 1;
  const draftList = { candidates, drafts, onChange: setDrafts };
  const dressHalves = targetItem || isBusy ? null : findDressHalves(drafts, candidates);
  const resultText = `We found ${formatCount(drafts.length, 'piece')}`;

  useAnnouncement(resultText);
  useEffect(() => haptics.playEffect('success'), [haptics]);

  const goBack = (): void => navigation.goBack();
  const markMissedPiece = (): void => {
    // Without stored drafts, an item's job would tick only its largest candidate, not the marked one.
    setDrafts(drafts);
    navigation.navigate('MarkItem', { jobId: job.id });
  };
  const discardAndLeave = (): void => {
    review.discardCandidates();
    leaveGuard.cancelLeave();
    leaveGuard.allowLeave();
    goBack();
  };

  return (
    <Screen
      isScrollable
      hasFooterBar
      header={
        <Header title={targetItem?.name ?? resultText} onClose={goBack}>
          <BalanceButton />
        </Header>
      }
      footer={
        <>
          {interruptionCode && (
            <InlineMessage tone="warning" message={describeInterruption(interruptionCode)} />
          )}
          <KeepFooter
            keptCount={review.keptCount}
            heldTokens={TOKENS_PER_IMAGE}
            keepLabel={targetItem && 'Use this cut-out'}
            isBusy={isBusy}
            onKeep={() => keep.runAction()}
            onKeepNone={discardAndLeave}
          />
        </>
      }
    >
      <DetectionPhoto
        photoUri={photoUri}
        aspectRatio={job.photoAspectRatio ?? 1}
        candidates={candidates}
        drafts={drafts}
      />
      {dressHalves && (
        <InlineMessage
          tone="info"
          message="Are the top and the bottom one dress?"
          action={{ label: 'Merge', onPress: () => setDrafts(mergeDrafts(drafts, ...dressHalves)) }}
        />
      )}
      <FadeInView style={styles.grid}>
        {drafts.map((draft, index) => (
          <View key={getDraftKey(draft)} style={[styles.cell, isSingleColumn && styles.wideCell]}>
            <CandidateCard
              {...draftList}
              draft={draft}
              tagIndex={index}
              isDisabled={isBusy}
              isLarge={drafts.length === 1}
              onEdit={targetItem ? undefined : () => setEditedKey(getDraftKey(draft))}
            />
          </View>
        ))}
      </FadeInView>
      <AppText variant="footnote" color="textSecondary" align="center">
        {describeChoice(drafts.length, targetItem !== undefined)}
      </AppText>
      {candidates.length < MAX_CANDIDATE_COUNT && (
        <Button
          variant="text"
          icon="scan-outline"
          label="Mark a piece we missed"
          isDisabled={isBusy}
          onPress={markMissedPiece}
        />
      )}
      <CandidateSheet {...draftList} draftKey={editedKey} onClose={() => setEditedKey(null)} />
      <KeepForLaterSheet
        guard={leaveGuard}
        title="Leave these pieces?"
        message={`We’ll hold them for up to 24 hours. If you discard them, you get your ${TOKENS_PER_IMAGE} tokens back.`}
        discardLabel="Discard them"
        onDiscard={discardAndLeave}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  wideCell: { width: '100%' },
});
