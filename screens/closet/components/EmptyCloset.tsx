import React from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { StateView } from '../../../components/StateView';
import { useAddItemActions } from '../../../hooks/addItem/useAddItemActions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { GettingStartedCard } from '../../components/GettingStartedCard';

interface EmptyClosetProps {
  /** False when the user has archived or unreadable items. */
  isFirstItem: boolean;
  archiveLink?: React.ReactNode;
}

export const EmptyCloset: React.FC<EmptyClosetProps> = ({ isFirstItem, archiveLink }) => {
  const navigation = useAppNavigation();
  const { takePhotos, pickPhotos } = useAddItemActions();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StateView
        size="section"
        illustration="empty-closet"
        title={isFirstItem ? 'Add your first item' : 'Add something new'}
        message="Take a photo of something you love to wear."
        style={styles.state}
      >
        <Button label="Take a photo" icon="camera" onPress={takePhotos} />
        <Button label="Pick from photos" variant="text" onPress={pickPhotos} />
        {archiveLink}
      </StateView>
      <GettingStartedCard />
      {isFirstItem && (
        <Button
          variant="text"
          size="small"
          label="New phone? Restore a backup"
          onPress={() => navigation.navigate('RestoreBackup')}
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 4, paddingHorizontal: 16, paddingBottom: 20 },
  state: { flexGrow: 1 },
});
