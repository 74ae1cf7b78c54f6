import React from 'react';
import { InlineMessage } from '../../../components/InlineMessage';
import { useEmailLink } from '../../../hooks/account/useEmailAddress';
import { useAccount } from '../../../hooks/useAccount';
import type { EmailStatus } from '../../../services/EmailAddressService';

interface EmailNoticeProps {
  email: string;
  status: EmailStatus | null;
  /** The address to which a change was last requested. */
  requestedEmail: string | null;
}

export const EmailNotice: React.FC<EmailNoticeProps> = ({ email, status, requestedEmail }) => {
  const { hadPassword } = useAccount().account;
  const verificationLink = useEmailLink('verification', email);
  const passwordLink = useEmailLink('newPassword', email);

  if (requestedEmail && requestedEmail !== email) {
    const message = `Open the link we sent to ${requestedEmail}, then sign in with that address. If nothing arrives, it may already have an account.`;
    return <InlineMessage tone="info" icon="mail-unread-outline" message={message} />;
  }
  if (status?.hasPassword && !status.isVerified) {
    return (
      <InlineMessage
        tone="info"
        icon="mail-unread-outline"
        title="Verify your email."
        message="If it’s mistyped, change it above."
        action={{ label: 'Send link', onPress: verificationLink.runAction }}
      />
    );
  }
  if (status && hadPassword && !status.hasPassword) {
    return (
      <InlineMessage
        tone="info"
        icon="key-outline"
        message="Your account has no password now."
        action={{ label: 'Set one', onPress: passwordLink.runAction }}
      />
    );
  }
  return null;
};
