import type React from 'react';
import { useSocialSync } from '../../../hooks/social/useSocialSync';

export const SocialBackground: React.FC = () => {
  useSocialSync();
  return null;
};
