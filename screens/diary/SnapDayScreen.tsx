import React from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { RecyclingList } from '../../components/RecyclingList';
import { Screen } from '../../components/Screen';
import { useSnapsByDate } from '../../hooks/diary/useSnapsByDate';
import { useItemLookup } from '../../hooks/useRecords';
import { useTodayDate } from '../../hooks/useTodayDate';
import type { ScreenProps } from '../../types/navigation';
import { formatDateTitle, formatSnapTime } from '../../utils/dateFormats';
import { ScrollableState } from '../components/ScrollableState';
import { SnapListCard } from './components/SnapListCard';

export const SnapDayScreen: React.FC<ScreenProps<'SnapDay'>> = ({ navigation, route }) => {
  const { date } = route.params;
  const snaps = useSnapsByDate().get(date);
  const findItems = useItemLookup();
  const todayDate = useTodayDate();

  return (
    <Screen
      isPadded={false}
      header={
        <Header title={formatDateTitle(date, todayDate)} onBack={() => navigation.goBack()} />
      }
      footer={
        <Button
          icon="camera"
          label="Add a snap"
          onPress={() => navigation.navigate('SnapCamera', { date })}
        />
      }
    >
      {snaps ? (
        <RecyclingList
          data={snaps}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.content}
          renderItem={({ item: snap }) => (
            <SnapListCard
              snap={snap}
              title={formatSnapTime(snap)}
              items={findItems(snap.itemIds)}
            />
          )}
        />
      ) : (
        <ScrollableState
          illustration="empty-snaps"
          title="No snaps on this day"
          message="Take a photo, or pick one from your gallery."
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { paddingTop: 4 } });
