import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePreferences } from '../../../hooks/usePreferences';
import { useItems, useSnaps } from '../../../hooks/useRecords';
import { isBackupDue } from '../../../utils/closet/isBackupDue';

/** Appears when a month of items or snaps is in no backup. */
export const BackupReminder: React.FC = () => {
  const navigation = useAppNavigation();
  const preferences = usePreferences();
  const [mountedAt] = useState(Date.now);
  const isDue = [useItems(), useSnaps()].some(({ records }) =>
    isBackupDue(records, preferences, mountedAt),
  );
  if (!preferences.isLoaded || !isDue) return null;

  return (
    <Card padding={12} style={styles.card}>
      <View>
        <AppText role="heading" variant="label">
          Time for a backup?
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          Some of your closet and diary has been only on this phone for over a month.
        </AppText>
      </View>
      <ButtonRow>
        <Button
          variant="text"
          size="small"
          label="Next month"
          onPress={() => preferences.updatePreferences({ backupPostponedAt: Date.now() })}
        />
        <Button
          variant="secondary"
          size="small"
          label="Back up now"
          onPress={() => navigation.navigate('ExportData')}
        />
      </ButtonRow>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 8, marginBottom: 6 } });
