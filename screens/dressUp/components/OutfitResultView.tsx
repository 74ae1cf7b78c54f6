import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppTextInput } from '../../../components/AppTextInput';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { ItemTile } from '../../../components/ItemTile';
import { Screen } from '../../../components/Screen';
import type { Theme } from '../../../constants/theme';
import { useOutfitResult } from '../../../hooks/dressUp/useOutfitResult';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useFileUri } from '../../../hooks/useRecords';
import { useToast } from '../../../hooks/useToast';
import { MAX_NAME_LENGTH } from '../../../types/records';
import { useThemedStyles } from '../../../utils/theme';
import type { FinishedAiJob } from '../../aiJobs/components/AiJobFrame';
import { BalanceButton } from '../../components/BalanceButton';
import { DiscardResultSheet } from './DiscardResultSheet';
import { GarmentCorrections } from './GarmentCorrections';
import { ResultStage } from './ResultStage';

const MAX_PIECE_SIZE = 76;

interface OutfitResultViewProps {
  finishedJob: FinishedAiJob<'dressUp'>;
}

export const OutfitResultView: React.FC<OutfitResultViewProps> = ({ finishedJob }) => {
  const { job, result, photoUri, deleteJob } = finishedJob;
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const getFileUri = useFileUri();
  const showToast = useToast();
  const guard = useLeaveGuard(true);
  const { spriteConfig, items, name, setName, suggestedName, saveOutfit } = useOutfitResult(
    job,
    result,
  );

  const save = useAsyncAction(async (destination: 'closet' | 'stickerMaker') => {
    await saveOutfit();
    guard.allowLeave();
    showToast({ message: 'Outfit saved to your closet', tone: 'success' });
    if (destination === 'closet') {
      navigation.popTo('Tabs', { screen: 'Closet', params: { segment: 'outfits' } });
    } else {
      navigation.replace('StickerMaker', { sourceType: 'outfit', sourceId: job.id });
    }
  });

  return (
    <Screen
      isScrollable
      header={
        <Header title="Looking good!" onClose={() => navigation.goBack()}>
          <BalanceButton />
        </Header>
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="happy-outline"
            label="Make sticker"
            onPress={() => save.run('stickerMaker')}
          />
          <Button
            label="Save"
            isBusy={save.isRunning}
            onPress={() => save.run('closet')}
            style={styles.saveButton}
          />
        </ButtonRow>
      }
    >
      <ResultStage variant="pink" label="Your avatar in its new outfit" config={spriteConfig} />
      <Card padding={0} style={styles.card}>
        <View style={styles.nameRow}>
          <AppTextInput
            aria-label="Outfit name"
            value={name}
            onChangeText={setName}
            placeholder={suggestedName}
            maxLength={MAX_NAME_LENGTH}
            returnKeyType="done"
            selectTextOnFocus
            style={styles.nameInput}
          />
          <View style={styles.editIcon}>
            <Icon name="create-outline" size={20} color="textSecondary" />
          </View>
        </View>
        <View style={styles.pieces}>
          {items.map((item) => (
            <ItemTile
              key={item.id}
              label={item.name}
              category={item.category}
              imageUri={getFileUri(item.thumbnailPath)}
              style={styles.piece}
            />
          ))}
          {photoUri && <GarmentCorrections job={job} result={result} photoUri={photoUri} />}
        </View>
      </Card>
      <DiscardResultSheet subject="outfit" guard={guard} deleteResult={deleteJob} />
    </Screen>
  );
};

const createStyles = ({ spacing, typography }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.xs },
    nameRow: { justifyContent: 'center', marginTop: spacing.xs, marginHorizontal: spacing.lg },
    nameInput: {
      paddingRight: spacing.xxl + spacing.xs,
      fontWeight: typography.headline.fontWeight,
    },
    editIcon: { position: 'absolute', right: 0, pointerEvents: 'none' },
    pieces: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginHorizontal: spacing.lg,
      marginBottom: spacing.lg,
    },
    piece: { flex: 1, maxWidth: MAX_PIECE_SIZE, aspectRatio: 1 },
    saveButton: { minWidth: 132 },
  });
