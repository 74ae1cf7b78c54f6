import React, { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { InlineMessage } from '../../components/InlineMessage';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useSnapForm } from '../../hooks/diary/useSnapForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSnaps } from '../../hooks/useRecords';
import { useTodayDate } from '../../hooks/useTodayDate';
import type { ScreenProps } from '../../types/navigation';
import type { Snap } from '../../types/records';
import { formatDayHeading } from '../../utils/dateFormats';
import { isWornOutfitEmpty } from '../../utils/diary/wornOutfits';
import { DiscardChangesSheet } from '../components/DiscardChangesSheet';
import { MissingRecordPage } from '../components/MissingRecordPage';
import { CaptionField } from './components/CaptionField';
import { DateSheet } from './components/DateSheet';
import { OutfitChoiceCard } from './components/OutfitChoiceCard';
import { SnapThumbnail } from './components/SnapThumbnail';
import { WornOutfitSheet } from './components/WornOutfitSheet';

const SnapForm: React.FC<{ snap: Snap }> = ({ snap }) => {
  const navigation = useAppNavigation();
  const todayDate = useTodayDate();
  const { details, changeDetails, changeDate, save, leaveGuard } = useSnapForm(snap);
  const [openSheet, setOpenSheet] = useState<'date' | 'outfit' | null>(null);
  const { date, wornOutfit, caption } = details;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen
      isScrollable
      header={<Header title="Edit snap" onClose={() => navigation.goBack()} />}
      footer={
        <>
          {save.errorMessage && <InlineMessage message={save.errorMessage} />}
          <Button label="Save" isBusy={save.isRunning} onPress={save.runAction} />
        </>
      }
    >
      <SnapThumbnail snap={snap} style={styles.thumbnail} />
      <CaptionField
        caption={caption}
        visibility={snap.visibility}
        onChange={(text) => changeDetails({ caption: text })}
      />
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title="Day"
          value={formatDayHeading(date, todayDate)}
          onPress={() => setOpenSheet('date')}
        />
      </ListGroup>
      <OutfitChoiceCard
        wornOutfit={isWornOutfitEmpty(wornOutfit) ? null : wornOutfit}
        hint="Outfit or items"
        onPress={() => setOpenSheet('outfit')}
      />
      <DateSheet
        isVisible={openSheet === 'date'}
        selectedDate={date}
        todayDate={todayDate}
        onSelect={changeDate}
        onClose={closeSheet}
      />
      <WornOutfitSheet
        isVisible={openSheet === 'outfit'}
        wornOutfit={wornOutfit}
        onChange={(value) => changeDetails({ wornOutfit: value })}
        onClose={closeSheet}
      />
      <DiscardChangesSheet guard={leaveGuard} />
    </Screen>
  );
};

export const SnapEditScreen: React.FC<ScreenProps<'SnapEdit'>> = ({ route }) => {
  const snaps = useSnaps();
  const snap = snaps.records.find(({ id }) => id === route.params.snapId);
  return snap ? (
    <SnapForm snap={snap} />
  ) : (
    <MissingRecordPage recordName="snap" loadState={snaps} />
  );
};

const styles = StyleSheet.create({
  thumbnail: { width: 225, height: 300, alignSelf: 'center', borderRadius: 16 },
});
