import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import type { Theme } from '../../constants/theme';
import { useFeed, type Feed } from '../../hooks/social/useFeed';
import { useFriends } from '../../hooks/social/useFriends';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLastDefined } from '../../hooks/useLastDefined';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/format';
import { useThemedStyles } from '../../utils/theme';
import { FriendFeedList } from './components/FriendFeedList';
import { PersonLabel } from './components/PersonLabel';
import { PersonMenu } from './components/PersonMenu';

function formatSubtitle(handle: string, { snaps, hasMore }: Feed): string {
  if (snaps.length === 0) return `@${handle}`;
  const countText = hasMore ? `${snaps.length}+ snaps` : formatCount(snaps.length, 'snap');
  return `@${handle} · ${countText}`;
}

export const FriendFeedScreen: React.FC<ScreenProps<'FriendFeed'>> = ({ navigation, route }) => {
  const { friendId } = route.params;
  const styles = useThemedStyles(createStyles);
  const isOnline = useIsOnline();
  const currentFriend = useFriends().friends.find(({ uid }) => uid === friendId);
  const lastFriend = useLastDefined(currentFriend);
  const feed = useFeed(friendId);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const goBack = (): void => navigation.goBack();

  const titleContent = currentFriend && (
    <View style={styles.title}>
      <PersonLabel
        isTitle
        person={currentFriend}
        subtitle={formatSubtitle(currentFriend.handle, feed)}
      />
    </View>
  );
  // The menu stays after the friendship ends, so that the person can still be blocked or reported.
  const header = (
    <Header titleContent={titleContent} onBack={goBack}>
      {lastFriend && (
        <IconButton
          icon="ellipsis-horizontal"
          label="More"
          onPress={() => setIsMenuVisible(true)}
        />
      )}
    </Header>
  );
  const hasBanner = !isOnline && feed.snaps.length > 0;

  return (
    <>
      {currentFriend ? (
        <Screen
          isPadded={false}
          header={header}
          banner={hasBanner && <OfflineBanner message="Likes need a connection." />}
        >
          <FriendFeedList friend={currentFriend} feed={feed} />
        </Screen>
      ) : (
        <Screen isScrollable header={header}>
          <StateView
            illustration="state-permission"
            title="You’re not friends any more"
            message="Only friends can see each other’s snaps."
          >
            <Button variant="secondary" label="Go back" onPress={goBack} />
          </StateView>
        </Screen>
      )}
      {lastFriend && (
        <PersonMenu
          person={lastFriend}
          isFriend={currentFriend !== undefined}
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
          onRemoved={goBack}
        />
      )}
    </>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    title: { flexDirection: 'row', paddingVertical: spacing.sm },
  });
