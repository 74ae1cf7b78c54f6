import React from 'react';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useBlockedPeople } from '../../hooks/social/useBlockedPeople';
import { useFriendActions } from '../../hooks/social/useFriendActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../types/navigation';
import { useTheme } from '../../utils/theme';
import { ListPlaceholder } from './components/ListPlaceholder';
import { PersonActionRow } from './components/PersonActionRow';
import { PersonList } from './components/PersonList';

export const BlockedPeopleScreen: React.FC<ScreenProps<'BlockedPeople'>> = ({ navigation }) => {
  const { spacing } = useTheme();
  const isOnline = useIsOnline();
  const { status, people, retryLoad } = useBlockedPeople();
  const { setBlocked } = useFriendActions();
  const hasPeople = people.length > 0;

  const explanation = (
    <AppText variant="footnote" color="textSecondary" style={{ marginBottom: spacing.md }}>
      They can’t see your snaps or send you a request. Unblocking someone doesn’t make you friends
      again.
    </AppText>
  );

  return (
    <Screen
      isPadded={false}
      header={<Header title="Blocked people" onBack={() => navigation.goBack()} />}
      banner={!isOnline && hasPeople && <OfflineBanner message="Reconnect to unblock someone." />}
    >
      <PersonList
        people={people}
        header={hasPeople ? explanation : undefined}
        renderRow={(person) => (
          <PersonActionRow
            person={person}
            subtitle="Blocked"
            actionLabel="Unblock"
            accessibilityLabel={`Unblock ${person.handle}`}
            onAction={() => setBlocked(person.uid, false)}
          />
        )}
        emptyView={
          <ListPlaceholder status={status} subject="Blocked people" onRetry={retryLoad}>
            <StateView
              illustration="empty-friends"
              title="Nobody is blocked"
              message="To block someone, use the menu above their snaps, or tap their name in a request."
            />
          </ListPlaceholder>
        }
      />
    </Screen>
  );
};
