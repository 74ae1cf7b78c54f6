import React from 'react';
import { Header } from '../../components/Header';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useAiConsentSwitch } from '../../hooks/account/useAiConsentSwitch';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePreferences } from '../../hooks/usePreferences';
import { formatRegionalDate } from '../../utils/regionalFormats';
import type { ScreenProps } from '../../types/navigation';
import { DailyReminderRows } from '../diary/components/DailyReminderRows';
import { AppearanceRow } from './components/AppearanceRow';
import { InviteCodeCard } from './components/InviteCodeCard';
import { ProfileCard } from './components/ProfileCard';
import { SignOutRow } from './components/SignOutRow';

export const SettingsScreen: React.FC<ScreenProps<'Settings'>> = ({ navigation }) => {
  const { lastBackupAt } = usePreferences();
  const isOnline = useIsOnline();
  const aiConsent = useAiConsentSwitch();
  return (
    <Screen
      isScrollable
      header={<Header title="Settings" onBack={() => navigation.goBack()} />}
      banner={!isOnline && <OfflineBanner message="Backups still work." />}
    >
      <ProfileCard onPress={() => navigation.navigate('Profile')} />
      <InviteCodeCard />
      <ListGroup title="Preferences">
        <ListRow
          icon="sparkles-outline"
          iconColor="aiText"
          title="Allow AI features"
          subtitle={aiConsent.isOn ? 'Turn off to withdraw consent' : 'Nothing is sent to AI'}
          switchValue={aiConsent.isOn}
          isBusy={aiConsent.isBusy}
          onPress={aiConsent.toggleConsent}
        />
        <DailyReminderRows />
        <AppearanceRow />
        <ListRow
          icon="ban-outline"
          title="Blocked people"
          onPress={() => navigation.navigate('BlockedPeople')}
        />
      </ListGroup>
      <ListGroup title="Your data">
        <ListRow
          icon="download-outline"
          title="Export all data"
          subtitle={
            lastBackupAt === null
              ? 'No backup yet'
              : `Last backup ${formatRegionalDate(lastBackupAt, 'D MMM YYYY')}`
          }
          onPress={() => navigation.navigate('ExportData')}
        />
        <ListRow
          icon="refresh-outline"
          title="Restore from a backup"
          onPress={() => navigation.navigate('RestoreBackup')}
        />
        <ListRow
          icon="help-circle-outline"
          title="Help, terms and privacy"
          onPress={() => navigation.navigate('Help')}
        />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
        <ListRow
          isDestructive
          icon="trash-outline"
          title="Delete all data"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
};
