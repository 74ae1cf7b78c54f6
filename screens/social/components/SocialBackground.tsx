import React from 'react';
import { usePushBanners } from '../../../hooks/social/usePushBanners';
import { useSocialSync } from '../../../hooks/social/useSocialSync';
import { FriendLinkSheet } from './FriendLinkSheet';

export const SocialBackground: React.FC = () => {
  useSocialSync();
  usePushBanners();
  return <FriendLinkSheet />;
};
