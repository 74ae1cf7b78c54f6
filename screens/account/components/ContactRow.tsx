import React from 'react';
import { ListRow } from '../../../components/ListRow';
import { useContactLink } from '../../../hooks/account/useContactLink';

export const ContactRow: React.FC = () => {
  const { contactEmail, openEmail } = useContactLink();
  return (
    <ListRow icon="mail-outline" title="Contact us" subtitle={contactEmail} onPress={openEmail} />
  );
};
