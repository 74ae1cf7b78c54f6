import React, { useState } from 'react';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useFriendActions } from '../../../hooks/social/useFriendActions';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useToast } from '../../../hooks/useToast';
import type { Person } from '../../../utils/social/groupFriendships';
import { Portrait } from './Portrait';
import { ReportSheet } from './ReportSheet';

type MenuChoice = 'remove' | 'block' | 'report';

const CONFIRMATION_TEXTS = {
  remove: {
    verb: 'Remove',
    outcome: 'removed',
    message:
      'You’ll stop seeing each other’s snaps, and your likes on them will go. We won’t tell them.',
  },
  block: {
    verb: 'Block',
    outcome: 'blocked',
    message:
      'They won’t be able to see your snaps or send you a request. We won’t tell them. You can unblock them in Settings.',
  },
};

interface PersonMenuProps {
  person: Person;
  isFriend: boolean;
  isVisible: boolean;
  onClose: () => void;
  /** Called once the person is removed or blocked. */
  onRemoved?: () => void;
}

/** Remove friend, Block and Report, each with its own sheet. */
export const PersonMenu: React.FC<PersonMenuProps> = ({
  person,
  isFriend,
  isVisible,
  onClose,
  onRemoved,
}) => {
  const { removeFriend, setBlocked } = useFriendActions();
  const showToast = useToast();
  const [choice, setChoice] = useState<MenuChoice | null>(null);
  const texts = CONFIRMATION_TEXTS[choice === 'block' ? 'block' : 'remove'];

  const removal = useAsyncAction(async () => {
    await (choice === 'block' ? setBlocked(person.uid, true) : removeFriend(person.uid));
    setChoice(null);
    showToast({ tone: 'success', message: `${person.displayName} was ${texts.outcome}` });
    onRemoved?.();
  }, 'inline');

  const selectChoice = (selectedChoice: MenuChoice): void => {
    onClose();
    removal.clearError();
    setChoice(selectedChoice);
  };

  return (
    <>
      <Sheet hasTitleBar isVisible={isVisible} label={person.displayName} onClose={onClose}>
        <ListGroup color="background">
          {isFriend && (
            <ListRow
              icon="person-remove-outline"
              title="Remove friend"
              hasChevron={false}
              onPress={() => selectChoice('remove')}
            />
          )}
          <ListRow isDestructive icon="ban" title="Block" onPress={() => selectChoice('block')} />
          <ListRow
            isDestructive
            icon="flag-outline"
            title="Report"
            onPress={() => selectChoice('report')}
          />
        </ListGroup>
      </Sheet>
      <ConfirmationSheet
        isDestructive
        isVisible={choice === 'remove' || choice === 'block'}
        artwork={<Portrait person={person} scale={2} />}
        title={`${texts.verb} ${person.displayName}?`}
        message={texts.message}
        confirmLabel={texts.verb}
        isBusy={removal.isRunning}
        error={removal.errorMessage}
        onConfirm={() => removal.runAction()}
        onCancel={() => setChoice(null)}
      />
      <ReportSheet
        person={person}
        snapId={null}
        isVisible={choice === 'report'}
        onClose={() => setChoice(null)}
      />
    </>
  );
};
