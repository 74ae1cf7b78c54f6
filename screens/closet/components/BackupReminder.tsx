import React from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { useIsBackupDue } from '../../../hooks/closet/useIsBackupDue';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePreferences } from '../../../hooks/usePreferences';

/** Appears when a month of the closet or diary is in no backup. */
export const BackupReminder: React.FC = () => {
  const navigation = useAppNavigation();
  const { updatePreferences } = usePreferences();
  const isDue = useIsBackupDue();
  if (!isDue) return null;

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
          onPress={() => updatePreferences({ backupPostponedAt: Date.now() })}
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
