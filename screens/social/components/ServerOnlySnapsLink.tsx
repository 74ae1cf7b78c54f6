import React from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useServerOnlySnaps } from '../../../hooks/social/useServerOnlySnaps';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatCount } from '../../../utils/format';

/** Leads to the shared snaps that are not on this phone. Renders nothing when there are none. */
export const ServerOnlySnapsLink: React.FC = () => {
  const navigation = useAppNavigation();
  const snapCount = useServerOnlySnaps().length;
  if (snapCount === 0) return null;
  return (
    <ListGroup>
      <ListRow
        isTitleStrong
        icon="cloud-outline"
        title={`${formatCount(snapCount, 'shared snap')} not on this phone`}
        subtitle={`Friends can still see ${snapCount === 1 ? 'it' : 'them'}`}
        onPress={() => navigation.navigate('ServerOnlySnaps')}
      />
    </ListGroup>
  );
};
