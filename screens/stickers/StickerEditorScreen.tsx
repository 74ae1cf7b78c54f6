import React, { useMemo, useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DelayedReveal } from '../../components/DelayedReveal';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { InlineMessage } from '../../components/InlineMessage';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useEditorPhoto } from '../../hooks/stickers/useEditorPhoto';
import { useStickerExport } from '../../hooks/stickers/useStickerExport';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSnaps } from '../../hooks/useRecords';
import { useTodayDate } from '../../hooks/useTodayDate';
import type { ScreenProps } from '../../types/navigation';
import { groupSnapsByDate } from '../../utils/diary/snapLists';
import { INITIAL_EDITOR_STATE, reduceEditorState } from '../../utils/stickers/editorState';
import { DiscardChangesSheet } from '../components/DiscardChangesSheet';
import { ScrollableState } from '../components/ScrollableState';
import { EditorCanvas } from './components/EditorCanvas';
import { EditorTray } from './components/EditorTray';
import { ExportView } from './components/ExportView';
import { FittedArea } from '../../components/FittedArea';
import { PhotoChoiceSheet } from './components/PhotoChoiceSheet';

export const StickerEditorScreen: React.FC<ScreenProps<'StickerEditor'>> = ({
  navigation,
  route,
}) => {
  const editorPhoto = useEditorPhoto(route.params?.snapId);
  const { photo, snapDate, isLoading, pickPhoto } = editorPhoto;
  const todayDate = useTodayDate();
  const [state, dispatch] = useReducer(reduceEditorState, INITIAL_EDITOR_STATE);
  const { placements } = state;
  const { save, share, request, lastExported, permission } = useStickerExport();
  const isExported = lastExported?.photo === photo && lastExported.placements === placements;
  const guard = useLeaveGuard(placements.length > 0 && !isExported);
  const isPermissionDenied = permission.status === 'denied';

  const { records: snaps } = useSnaps();
  const photoSnaps = useMemo(
    () =>
      [...groupSnapsByDate(snaps).values()].flat().filter(({ mediaType }) => mediaType === 'photo'),
    [snaps],
  );
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const openPhotoSheet = (): void => setIsPhotoSheetOpen(true);

  const header = (
    <Header title="Sticker Editor" onClose={() => navigation.goBack()}>
      {photo && (
        <>
          <IconButton
            icon="arrow-undo-outline"
            label="Undo"
            isDisabled={state.undoStack.length === 0}
            onPress={() => dispatch({ type: 'undo' })}
          />
          <IconButton
            icon="image-outline"
            label="Change photo"
            isDisabled={isLoading}
            onPress={photoSnaps.length > 0 ? openPhotoSheet : pickPhoto}
          />
        </>
      )}
    </Header>
  );

  const footer = photo && (
    <>
      {isPermissionDenied && (
        <InlineMessage
          tone="warning"
          message="Saving needs access to add photos."
          action={{ label: 'Settings', onPress: permission.openSettings }}
          style={styles.permissionMessage}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="download-outline"
          label="Save photo"
          isBusy={save.isRunning}
          isDisabled={isPermissionDenied || isLoading || share.isRunning}
          onPress={() => save.runAction({ photo, placements })}
        />
        <Button
          icon="share-outline"
          label="Share"
          isBusy={share.isRunning}
          isDisabled={isLoading || save.isRunning}
          onPress={() => share.runAction({ photo, placements })}
        />
      </ButtonRow>
    </>
  );

  return (
    <View style={styles.fill}>
      {request && <ExportView {...request} />}
      <Screen header={header} footer={footer} isPadded={false}>
        {photo && (
          <View style={styles.editor}>
            <FittedArea aspectRatio={photo.width / photo.height}>
              {(size) => (
                <EditorCanvas photoUri={photo.uri} size={size} state={state} dispatch={dispatch} />
              )}
            </FittedArea>
            <EditorTray date={snapDate ?? todayDate} state={state} dispatch={dispatch} />
          </View>
        )}
        {!photo && isLoading && (
          <DelayedReveal label="Opening your photo" style={[styles.editor, styles.skeletons]}>
            <Skeleton radius="card" style={styles.fill} />
            <Skeleton height={84} />
            <Skeleton radius="pill" height={52} />
          </DelayedReveal>
        )}
        {!photo && !isLoading && (
          <ScrollableState
            illustration="empty-stickers"
            title="Choose a photo"
            message="Then add pixel you, hearts, words and more."
          >
            <Button icon="images" label="Pick from Photos" onPress={pickPhoto} />
            {photoSnaps.length > 0 && (
              <Button variant="text" label="Use one of my snaps" onPress={openPhotoSheet} />
            )}
          </ScrollableState>
        )}
      </Screen>
      {isPhotoSheetOpen && (
        <PhotoChoiceSheet
          snaps={photoSnaps}
          editorPhoto={editorPhoto}
          onClose={() => setIsPhotoSheetOpen(false)}
        />
      )}
      <DiscardChangesSheet guard={guard} />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  editor: { flex: 1, paddingHorizontal: 16, paddingTop: 4 },
  skeletons: { gap: 12, paddingBottom: 12 },
  permissionMessage: { marginBottom: 4 },
});
