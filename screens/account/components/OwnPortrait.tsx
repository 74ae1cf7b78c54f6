import React from 'react';
import { useAccount } from '../../../hooks/useAccount';
import { useCurrentAvatar } from '../../../hooks/useCurrentAvatar';
import { useSession } from '../../../hooks/useSession';
import { Portrait } from '../../social/components/Portrait';

interface OwnPortraitProps {
  scale?: 1 | 2;
}

export const OwnPortrait: React.FC<OwnPortraitProps> = ({ scale }) => {
  const { uid } = useSession().user;
  const { profile } = useAccount();
  const { avatarTraits } = useCurrentAvatar();
  return <Portrait person={{ ...profile, uid, portrait: avatarTraits }} scale={scale} />;
};
