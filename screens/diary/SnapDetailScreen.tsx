import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { getTileColor } from '../../components/OutfitTile';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useSnapSharing } from '../../hooks/social/useSnapSharing';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useFileUri, useSnaps } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useTodayDate } from '../../hooks/useTodayDate';
import type { ScreenProps } from '../../types/navigation';
import type { Snap } from '../../types/records';
import { formatDateTitle } from '../../utils/dateFormats';
import { getSnapMimeType, isOutfitRender, isTransparentSnap } from '../../utils/snapMedia';
import { describeCaptionAudience } from '../../utils/social/describeCaptionAudience';
import { SnapSharingPanel } from '../social/components/SnapSharingPanel';
import { SnapMedia } from './components/SnapMedia';
import { SnapOutfitCard } from './components/SnapOutfitCard';
import { SnapThumbnail } from './components/SnapThumbnail';

const MIN_FRAME_ASPECT_RATIO = 3 / 4;
const MAX_FRAME_ASPECT_RATIO = 16 / 9;

/** A photo is fitted into a frame of ordinary proportions. A video, which has no backdrop, keeps its own. */
function getFrameAspectRatio({ mediaType, aspectRatio }: Snap): number {
  if (mediaType === 'video') return aspectRatio;
  return Math.min(Math.max(aspectRatio, MIN_FRAME_ASPECT_RATIO), MAX_FRAME_ASPECT_RATIO);
}

function describeDeletion({ visibility, remoteKey }: Snap, isOnline: boolean): string {
  if (visibility === 'private' && remoteKey === null) return 'You can’t undo this.';
  return isOnline
    ? 'It also leaves your friends’ feeds, with its likes. You can’t undo this.'
    : 'You’re offline, so it leaves your friends’ feeds once you reconnect. You can’t undo this.';
}

export const SnapDetailScreen: React.FC<ScreenProps<'SnapDetail'>> = ({ navigation, route }) => {
  const { snapId } = route.params;
  const { sharing } = useServices();
  const snapSharing = useSnapSharing();
  const { records, status } = useSnaps();
  const snap = useLastDefined(records.find(({ id }) => id === snapId));
  const getFileUri = useFileUri();
  const todayDate = useTodayDate();
  const isOnline = useIsOnline();
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);
  const goBack = (): void => navigation.goBack();

  const share = useAsyncAction((sharedSnap: Snap) =>
    sharing.shareFile(getFileUri(sharedSnap.mediaPath), getSnapMimeType(sharedSnap)),
  );
  const deletion = useAsyncAction(async () => {
    await snapSharing.deleteSnap(snapId);
    setIsDeleteSheetVisible(false);
    goBack();
  }, 'inline');

  if (!snap) {
    return (
      <Screen isScrollable header={<Header onBack={goBack} />}>
        {status !== 'loading' && (
          <StateView
            illustration="empty-snaps"
            title="This snap is gone"
            message="It’s no longer in your diary."
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable
      header={
        <Header title={formatDateTitle(snap.date, todayDate)} onBack={goBack}>
          <IconButton
            icon="create-outline"
            label="Edit snap"
            onPress={() => navigation.navigate('SnapEdit', { snapId })}
          />
          <IconButton icon="share-outline" label="Share" onPress={() => share.runAction(snap)} />
          <IconButton
            icon="trash-outline"
            label="Delete"
            onPress={() => setIsDeleteSheetVisible(true)}
          />
        </Header>
      }
    >
      <SnapMedia
        key={snap.id}
        uri={getFileUri(snap.mediaPath)}
        mode={snap.mode}
        mediaType={snap.mediaType}
        durationMs={snap.durationMs}
        tileColor={isTransparentSnap(snap) ? getTileColor(snap.outfitId ?? snap.id) : undefined}
        style={{ width: '100%', aspectRatio: getFrameAspectRatio(snap) }}
      />
      {snap.caption ? (
        <View>
          <AppText variant="label">{snap.caption}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {describeCaptionAudience(snap.caption, snap.visibility)}
          </AppText>
        </View>
      ) : null}
      <SnapSharingPanel snap={snap}>
        <SnapOutfitCard wornOutfit={snap} />
      </SnapSharingPanel>
      {snap.mediaType === 'photo' && snap.mode === 'normal' && !isOutfitRender(snap) && (
        <Button
          variant="aiSecondary"
          icon="sparkles"
          label="Dress pixel me in this"
          onPress={() => navigation.popTo('Tabs', { screen: 'DressUp', params: { snapId } })}
        />
      )}
      {snap.mediaType === 'photo' && (
        <Button
          variant="secondary"
          icon="happy-outline"
          label="Add stickers"
          onPress={() => navigation.navigate('StickerEditor', { snapId })}
        />
      )}
      <ConfirmationSheet
        isDestructive
        isVisible={isDeleteSheetVisible}
        isBusy={deletion.isRunning}
        error={deletion.errorMessage}
        artwork={<SnapThumbnail snap={snap} style={styles.deletedThumbnail} />}
        title="Delete this snap?"
        message={describeDeletion(snap, isOnline)}
        confirmLabel="Delete snap"
        cancelLabel="Keep it"
        onConfirm={deletion.runAction}
        onCancel={() => setIsDeleteSheetVisible(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  deletedThumbnail: { width: 96, height: 120, borderRadius: 12 },
});
