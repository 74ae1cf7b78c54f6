import React from 'react';
import { View } from 'react-native';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StateView } from '../../components/StateView';
import { useFriends } from '../../hooks/social/useFriends';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/format';
import { useTheme } from '../../utils/theme';
import { AddFriendForm } from './components/AddFriendForm';
import { FriendCodeButton } from './components/FriendCodeButton';
import { FriendRequests } from './components/FriendRequests';
import { FriendRow } from './components/FriendRow';
import { ListPlaceholder } from './components/ListPlaceholder';
import { PersonList } from './components/PersonList';

export const FriendsScreen: React.FC<ScreenProps<'Friends'>> = ({ navigation }) => {
  const { spacing } = useTheme();
  const isOnline = useIsOnline();
  const { status, friends, requesters, addressees, retryLoad } = useFriends();
  const isLoaded = status === 'ready' || friends.length > 0;

  const listHeader = (
    <View style={{ gap: spacing.md, paddingBottom: spacing.md }}>
      {(isOnline || isLoaded) && <AddFriendForm />}
      <FriendRequests requesters={requesters} addressees={addressees} />
      {friends.length > 0 && (
        <SectionHeader title="Your friends" detail={formatCount(friends.length, 'friend')} />
      )}
    </View>
  );

  return (
    <Screen
      isPadded={false}
      header={
        <Header title="Friends" onBack={() => navigation.goBack()}>
          <FriendCodeButton />
        </Header>
      }
      banner={!isOnline && isLoaded && <OfflineBanner message="Your code still works." />}
    >
      <PersonList
        people={friends}
        header={listHeader}
        renderRow={(friend) => <FriendRow friend={friend} />}
        emptyView={
          <ListPlaceholder
            size="section"
            status={status}
            subject="Your friends"
            onRetry={retryLoad}
          >
            <StateView
              size="section"
              illustration="empty-friends"
              title="No friends yet"
              message="Scan a friend’s code or add their ID. They see only your name, your pixel portrait and the snaps that you share."
            />
          </ListPlaceholder>
        }
      />
    </Screen>
  );
};
