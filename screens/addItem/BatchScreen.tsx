import { useIsFocused } from '@react-navigation/native';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Header } from '../../components/Header';
import { RecyclingList } from '../../components/RecyclingList';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useBatch } from '../../hooks/addItem/useBatch';
import { useBatchActions } from '../../hooks/addItem/useBatchActions';
import { useCardLayout } from '../../hooks/addItem/useCardLayout';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { CandidateDraft } from '../../types/aiJobRecords';
import type { ScreenProps } from '../../types/navigation';
import type { BatchEntry } from '../../utils/addItem/batchEntries';
import { getDraftKey } from '../../utils/addItem/candidateDrafts';
import { formatCount } from '../../utils/format';
import { BalanceButton } from '../components/BalanceButton';
import { BatchPhotoCard } from './components/BatchPhotoCard';
import { BatchPhotoSheet } from './components/BatchPhotoSheet';
import { BatchStatus } from './components/BatchStatus';
import { CandidateCard, type DraftList } from './components/CandidateCard';
import { CandidateSheet } from './components/CandidateSheet';
import { CELL_PADDING } from './components/cardStyles';
import { KeepFooter } from './components/KeepFooter';
import { KeepForLaterSheet } from './components/KeepForLaterSheet';

/** A card of the grid: one of an entry's drafts, or its photo while it has none. */
interface BatchCell {
  entry: BatchEntry;
  draft?: CandidateDraft;
}

function listCells(entry: BatchEntry): BatchCell[] {
  return entry.drafts.length > 0 ? entry.drafts.map((draft) => ({ entry, draft })) : [{ entry }];
}

export const BatchScreen: React.FC<ScreenProps<'Batch'>> = ({ navigation }) => {
  const batch = useBatch();
  const { entries, finishedCount, blocker, isKeeping } = batch;
  const actions = useBatchActions(entries);
  const { columnCount } = useCardLayout();
  const [openCell, setOpenCell] = useState<BatchCell | null>(null);
  const [isDiscardSheetVisible, setIsDiscardSheetVisible] = useState(false);
  const cells = entries.flatMap(listCells);
  const draftCount = cells.filter(({ draft }) => draft).length;
  const openEntry = entries.find(({ id }) => id === openCell?.entry.id);
  const isProcessing = finishedCount < entries.length && !blocker;
  const isReviewable = draftCount > 0 && !isProcessing && !isKeeping;
  const photoCount = formatCount(entries.length, 'photo');
  const hasOnlyFailures = entries.length > 0 && entries.every(({ status }) => status === 'failed');
  const hasReadablePhoto = entries.some(({ errorCode }) => errorCode !== 'unsupportedImage');
  const leaveGuard = useLeaveGuard(useIsFocused() && hasOnlyFailures);
  const discardAndLeave = (): void =>
    actions.discard.runAction(() => {
      leaveGuard.cancelLeave();
      leaveGuard.allowLeave();
      if (navigation.isFocused()) navigation.goBack();
    });
  const closeSheet = (): void => setOpenCell(null);

  const getDraftList = ({ id, candidates, drafts }: BatchEntry): DraftList => ({
    candidates,
    drafts,
    onChange: (newDrafts) => actions.setDrafts(id, newDrafts),
  });

  const renderCell = (cell: BatchCell): React.ReactElement => (
    <View style={styles.cell}>
      {cell.draft ? (
        <CandidateCard
          {...getDraftList(cell.entry)}
          draft={cell.draft}
          tagIndex={cell.entry.index}
          isDisabled={isKeeping}
          onEdit={() => setOpenCell(cell)}
        />
      ) : (
        <BatchPhotoCard entry={cell.entry} onOpen={() => setOpenCell(cell)} />
      )}
    </View>
  );

  const header = (
    <Header
      title={isReviewable ? `We found ${formatCount(draftCount, 'piece')}` : 'Your batch'}
      onClose={() => navigation.goBack()}
    >
      <BalanceButton />
    </Header>
  );

  if (entries.length === 0) {
    return (
      <Screen isScrollable header={header}>
        <StateView
          illustration="empty-closet"
          title="All done"
          message="No photos are left in this batch."
        >
          <Button icon="camera" label="Add more" onPress={() => navigation.replace('AddItem')} />
        </StateView>
      </Screen>
    );
  }

  return (
    <Screen
      isPadded={false}
      hasFooterBar
      header={header}
      footer={
        draftCount > 0 &&
        (isKeeping ? (
          <Button variant="ai" label="Saving" isBusy onPress={() => actions.keep.runAction()} />
        ) : (
          <KeepFooter
            keptCount={actions.keptCount}
            heldTokens={actions.heldTokens}
            queuedCount={actions.queuedCount}
            isBusy={actions.keep.isRunning || actions.keepNone.isRunning}
            isDisabled={isProcessing}
            onKeep={() => actions.keep.runAction()}
            onKeepNone={() => actions.keepNone.runAction()}
          />
        ))
      }
    >
      <RecyclingList
        data={cells}
        numColumns={columnCount}
        keyExtractor={({ entry, draft }) => `${entry.index}-${draft ? getDraftKey(draft) : 0}`}
        getItemType={({ draft }) => (draft ? 'candidate' : 'photo')}
        renderItem={({ item }) => renderCell(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<BatchStatus batch={batch} onRetry={actions.retryEntries.runAction} />}
        ListFooterComponent={
          <Button
            variant="text"
            icon="trash-outline"
            label="Discard batch"
            isDisabled={isKeeping}
            isBusy={actions.discard.isRunning}
            onPress={() => setIsDiscardSheetVisible(true)}
          />
        }
      />
      {openEntry?.status === 'ready' && openCell?.draft && (
        <CandidateSheet
          {...getDraftList(openEntry)}
          draftKey={getDraftKey(openCell.draft)}
          onMarkMissedPiece={() => {
            closeSheet();
            navigation.navigate('MarkItem', { jobId: openEntry.id });
          }}
          onClose={closeSheet}
        />
      )}
      {(openEntry?.status === 'failed' || openEntry?.status === 'queued') && (
        <BatchPhotoSheet
          entry={openEntry}
          onRetry={(entryId) => actions.retryEntries.runAction([entryId])}
          onDelete={actions.deleteEntry.runAction}
          onClose={closeSheet}
        />
      )}
      <KeepForLaterSheet
        guard={leaveGuard}
        title="Finished with this batch?"
        message={`We couldn’t cut out ${photoCount}.${hasReadablePhoto ? ' You can still add without AI, now or later.' : ''}`}
        discardLabel={`Discard ${photoCount}`}
        onDiscard={discardAndLeave}
      />
      <ConfirmationSheet
        isVisible={isDiscardSheetVisible}
        title={`Discard ${photoCount}?`}
        message="Nothing from them is added, and you get the tokens on hold back."
        isDestructive
        confirmLabel="Discard"
        onConfirm={() => {
          setIsDiscardSheetVisible(false);
          discardAndLeave();
        }}
        onCancel={() => setIsDiscardSheetVisible(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16 - CELL_PADDING, paddingBottom: CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
