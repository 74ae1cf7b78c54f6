import React from 'react';
import { InlineMessage } from '../../../components/InlineMessage';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { StateView } from '../../../components/StateView';
import type { ExportedBackup } from '../../../hooks/account/useBackups';
import { formatByteCount } from '../../../utils/account/describeBackup';

interface ExportedPartProps {
  backup: ExportedBackup;
}

export const ExportedPart: React.FC<ExportedPartProps> = ({ backup }) => {
  const { fileName, byteCount, hasServerData, part } = backup;
  return (
    <>
      <StateView
        isAlert
        illustration="empty-snaps"
        title={
          part.count > 1 ? `Part ${part.number} of ${part.count} is ready` : 'Your backup is ready'
        }
        message={
          part.number < part.count
            ? 'Save it somewhere off this phone, then make the next part.'
            : 'Save it somewhere off this phone, like your cloud drive or a computer.'
        }
      />
      {!hasServerData && (
        <InlineMessage
          tone="warning"
          message="We couldn’t get your account details, so it has only your closet."
        />
      )}
      <ListGroup>
        <ListRow icon="archive-outline" title={fileName} subtitle={formatByteCount(byteCount)} />
      </ListGroup>
    </>
  );
};
