import React from 'react';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { useHasUnseenSnap } from '../../../hooks/social/useUnseenSnaps';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Person } from '../../../utils/social/groupFriendships';
import { useThemedStyles } from '../../../utils/theme';
import { PersonLabel } from './PersonLabel';
import { createPersonRowStyles } from './personRowStyles';

interface FriendRowProps {
  friend: Person;
}

export const FriendRow: React.FC<FriendRowProps> = ({ friend }) => {
  const styles = useThemedStyles(createPersonRowStyles);
  const navigation = useAppNavigation();
  const hasNewSnap = useHasUnseenSnap(friend);
  return (
    <PressableScale
      onPress={() => navigation.navigate('FriendFeed', { friendId: friend.uid })}
      style={styles.row}
    >
      <PersonLabel person={friend} />
      {hasNewSnap && <Badge tone="primary" label="New snap" />}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </PressableScale>
  );
};
