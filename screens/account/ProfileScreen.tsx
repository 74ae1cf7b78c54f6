import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../components/Header';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useEmailStatus } from '../../hooks/account/useEmailAddress';
import { useAccount } from '../../hooks/useAccount';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../types/navigation';
import { PLAN_NAMES } from '../../utils/account/planNames';
import { DisplayNameSheet } from './components/DisplayNameSheet';
import { EmailChangeSheet } from './components/EmailChangeSheet';
import { EmailNotice } from './components/EmailNotice';
import { OwnPortrait } from './components/OwnPortrait';

export const ProfileScreen: React.FC<ScreenProps<'Profile'>> = ({ navigation }) => {
  const { user } = useSession();
  const emailStatus = useEmailStatus();
  const email = emailStatus?.email ?? user.email;
  const { account, profile, isPlanActive } = useAccount();
  const [isEditingName, setIsEditingName] = useState(false);
  const [isEditingEmail, setIsEditingEmail] = useState(false);
  const [requestedEmail, setRequestedEmail] = useState<string | null>(null);
  return (
    <Screen isScrollable header={<Header title="Profile" onBack={() => navigation.goBack()} />}>
      <View style={styles.portrait}>
        <OwnPortrait scale={2} />
      </View>
      <ListGroup title="Friends see">
        <ListRow
          icon="person-outline"
          title="Display name"
          subtitle={profile.displayName}
          onPress={() => setIsEditingName(true)}
        />
        <ListRow icon="at-outline" title="Your ID" subtitle={`@${profile.handle}`} />
      </ListGroup>
      <ListGroup title="Only you see">
        {email && (
          <ListRow
            icon="mail-outline"
            title="Email"
            subtitle={email}
            onPress={emailStatus?.hasPassword ? () => setIsEditingEmail(true) : undefined}
          />
        )}
        <ListRow
          icon="diamond-outline"
          title="Plan"
          subtitle={PLAN_NAMES[isPlanActive ? account.planTier : 'none']}
          onPress={() => navigation.navigate('Plan')}
        />
      </ListGroup>
      {email && (
        <>
          <EmailNotice email={email} status={emailStatus} requestedEmail={requestedEmail} />
          <EmailChangeSheet
            isVisible={isEditingEmail}
            currentEmail={email}
            onRequested={(newEmail) => {
              setRequestedEmail(newEmail);
              setIsEditingEmail(false);
            }}
            onClose={() => setIsEditingEmail(false)}
          />
        </>
      )}
      <DisplayNameSheet isVisible={isEditingName} onClose={() => setIsEditingName(false)} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', paddingVertical: 8 },
});
