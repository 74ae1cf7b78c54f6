import React from 'react';
import { DelayedReveal } from '../components/DelayedReveal';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { useCurrentAvatar } from '../hooks/useCurrentAvatar';
import type { ScreenProps } from '../types/navigation';
import { AvatarBuilderScreen } from './AvatarBuilderScreen';
import { AvatarEditor } from './components/avatar/AvatarEditor';

/** The touch-up of a paid avatar. The default avatar has none, so its owner gets the builder. */
export const AvatarScreen: React.FC<ScreenProps<'Avatar'>> = ({ navigation }) => {
  const { avatar, isLoading } = useCurrentAvatar();

  if (avatar) return <AvatarEditor key={avatar.id} avatar={avatar} />;
  if (!isLoading) return <AvatarBuilderScreen />;
  return (
    <Screen header={<Header title="Your avatar" onBack={() => navigation.goBack()} />}>
      <DelayedReveal>
        <Skeleton radius="card" height={336} />
      </DelayedReveal>
    </Screen>
  );
};
