import React, { useState } from 'react';
import { MAX_INVITE_REWARD_COUNT } from '../../../common/invitations';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import { useInviteForm } from '../../../hooks/billing/useInvitations';
import { useInviteCodeActions } from '../../../hooks/billing/useInviteCodeActions';
import { useAccount } from '../../../hooks/useAccount';
import { InviteCodeField } from './InviteCodeField';

const InviteForm: React.FC<{ onRedeemed: () => void }> = ({ onRedeemed }) => {
  const { form, submitForm, isSubmitting, formError } = useInviteForm(onRedeemed);
  return (
    <>
      <InviteCodeField
        control={form.control}
        name="inviteCode"
        error={formError}
        onSubmitEditing={submitForm}
      />
      <Button label="Use this code" onPress={submitForm} isBusy={isSubmitting} />
    </>
  );
};

export const InviteSection: React.FC = () => {
  const { hasRedeemedInvite, hasReachedInviteLimit } = useAccount().account;
  const { inviteCode, rewardText, shareCode } = useInviteCodeActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <SectionHeader title="Invite friends" detail={rewardText} />
      <ListGroup>
        <ListRow
          icon="share-outline"
          title="Share my code"
          subtitle={
            hasReachedInviteLimit
              ? `You’ve had all ${MAX_INVITE_REWARD_COUNT} of your gifts`
              : `For up to ${MAX_INVITE_REWARD_COUNT} friends`
          }
          trailing={
            <AppText variant="headline" color="primaryText">
              {inviteCode}
            </AppText>
          }
          hasChevron={false}
          onPress={shareCode}
        />
        {!hasRedeemedInvite && (
          <ListRow
            icon="gift-outline"
            title="Enter a friend’s code"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListGroup>
      <Sheet isVisible={isSheetOpen} label="Got a code?" hasTitleBar onClose={closeSheet}>
        <InviteForm onRedeemed={closeSheet} />
      </Sheet>
    </>
  );
};
