import React from 'react';
import { BlockedPeopleScreen } from '../../screens/social/BlockedPeopleScreen';
import { FriendFeedScreen } from '../../screens/social/FriendFeedScreen';
import { FriendScannerScreen } from '../../screens/social/FriendScannerScreen';
import { FriendsScreen } from '../../screens/social/FriendsScreen';
import { ServerOnlySnapsScreen } from '../../screens/social/ServerOnlySnapsScreen';
import { SnapLikersScreen } from '../../screens/social/SnapLikersScreen';
import { RootStack, SLIDE_UP_OPTIONS } from '../rootStack';

export const socialRoutes = (
  <>
    <RootStack.Screen name="Friends" component={FriendsScreen} />
    <RootStack.Screen
      name="FriendScanner"
      component={FriendScannerScreen}
      options={SLIDE_UP_OPTIONS}
    />
    <RootStack.Screen name="FriendFeed" component={FriendFeedScreen} />
    <RootStack.Screen name="SnapLikers" component={SnapLikersScreen} />
    <RootStack.Screen name="ServerOnlySnaps" component={ServerOnlySnapsScreen} />
    <RootStack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
  </>
);
