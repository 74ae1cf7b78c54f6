import React, { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppTextInput } from '../../../components/AppTextInput';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Header } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { ItemTile } from '../../../components/ItemTile';
import { Screen } from '../../../components/Screen';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useIsTextLarge } from '../../../components/useIsTextLarge';
import type { Theme } from '../../../constants/theme';
import { useOutfitResult } from '../../../hooks/dressUp/useOutfitResult';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useFileUri } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { MAX_NAME_LENGTH } from '../../../types/records';
import { useThemedStyles } from '../../../utils/theme';
import type { FinishedAiJob } from '../../aiJobs/components/AiJobFrame';
import { BalanceButton } from '../../components/BalanceButton';
import { BackdropPicker } from './BackdropPicker';
import { BackdropStage } from './BackdropStage';
import { ClosetMatches } from './ClosetMatches';
import { DiscardResultSheet } from './DiscardResultSheet';
import { GarmentCorrections } from './GarmentCorrections';
import { ShareOptions } from './ShareOptions';

const ITEM_THUMBNAIL_SIZE = 30;
const RESULT_LABEL = 'Your avatar in its new outfit';

interface OutfitResultViewProps {
  finishedJob: FinishedAiJob<'dressUp'>;
}

export const OutfitResultView: React.FC<OutfitResultViewProps> = ({ finishedJob }) => {
  const { job, result, photoUri, deleteJob } = finishedJob;
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const getFileUri = useFileUri();
  const showToast = useToast();
  const isTextLarge = useIsTextLarge();
  const guard = useLeaveGuard(true);
  const { spriteConfig, choices, updateChoices, items, suggestedName, saveOutfit } =
    useOutfitResult(job, result);
  const { name, backdrop } = choices;
  const { haptics } = useServices();
  useAnnouncement(RESULT_LABEL);
  useEffect(() => haptics.playEffect('success'), [haptics]);

  const save = useAsyncAction(async (destination: 'closet' | 'stickerMaker') => {
    const outfitId = await saveOutfit();
    guard.allowLeave();
    showToast({ message: 'Outfit saved to your closet', tone: 'success' });
    if (destination === 'closet') {
      navigation.popTo('Tabs', { screen: 'Closet', params: { segment: 'outfits' } });
    } else {
      navigation.replace('StickerMaker', { sourceType: 'outfit', sourceId: outfitId });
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
            onPress={() => save.runAction('stickerMaker')}
          />
          <Button
            label="Save"
            isBusy={save.isRunning}
            onPress={() => save.runAction('closet')}
            style={styles.saveButton}
          />
        </ButtonRow>
      }
    >
      <BackdropStage label={RESULT_LABEL} config={spriteConfig} backdrop={backdrop} />
      <View style={styles.summary}>
        <View style={[styles.nameField, isTextLarge && styles.fullWidth]}>
          <AppTextInput
            aria-label="Outfit name"
            value={name}
            onChangeText={(newName) => updateChoices({ name: newName })}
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
        {!photoUri && (
          <View style={styles.pieces}>
            {items.map((item) => (
              <ItemTile
                key={item.id}
                label={item.name}
                category={item.category}
                imageUri={getFileUri(item.thumbnailPath)}
                size={ITEM_THUMBNAIL_SIZE}
              />
            ))}
          </View>
        )}
      </View>
      {photoUri && (
        <>
          <View>
            <GarmentCorrections job={job} result={result} photoUri={photoUri} />
          </View>
          <ClosetMatches
            garments={spriteConfig.garments}
            itemIds={choices.itemIds}
            onChange={(itemIds) => updateChoices({ itemIds })}
          />
        </>
      )}
      <BackdropPicker value={backdrop} onChange={(value) => updateChoices({ backdrop: value })} />
      <ShareOptions config={spriteConfig} backdrop={backdrop} photoUri={photoUri} />
      <DiscardResultSheet subject="outfit" guard={guard} deleteResult={deleteJob} />
    </Screen>
  );
};

const createStyles = ({ spacing, typography }: Theme) =>
  StyleSheet.create({
    summary: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
      marginVertical: -spacing.sm,
    },
    nameField: { flexGrow: 1, flexBasis: 180, justifyContent: 'center' },
    fullWidth: { flexBasis: '100%' },
    nameInput: { paddingRight: spacing.xxl, fontWeight: typography.headline.fontWeight },
    editIcon: { position: 'absolute', right: 0, pointerEvents: 'none' },
    pieces: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      flexShrink: 1,
      gap: 3,
      paddingVertical: spacing.xs,
    },
    saveButton: { minWidth: 132 },
  });
