import React from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useLikers } from '../../hooks/social/useLikers';
import type { ScreenProps } from '../../types/navigation';
import { FriendRow } from './components/FriendRow';
import { ListPlaceholder } from './components/ListPlaceholder';
import { PersonList } from './components/PersonList';

export const SnapLikersScreen: React.FC<ScreenProps<'SnapLikers'>> = ({ navigation, route }) => {
  const { status, people, retryLoad } = useLikers(route.params.snapId);
  return (
    <Screen isPadded={false} header={<Header title="Likes" onBack={() => navigation.goBack()} />}>
      <PersonList
        people={people}
        renderRow={(friend) => <FriendRow friend={friend} />}
        emptyView={
          <ListPlaceholder status={status} subject="Your likes" onRetry={retryLoad}>
            <StateView
              illustration="empty-friends"
              title="No likes yet"
              message="Friends who like this snap will be here."
            />
          </ListPlaceholder>
        }
      />
    </Screen>
  );
};
