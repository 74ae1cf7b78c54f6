import React from 'react';
import { StyleSheet } from 'react-native';
import { DelayedReveal } from '../../components/DelayedReveal';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAvatarLoadState } from '../../hooks/dressUp/useAvatarLoadState';
import { useCurrentAvatar } from '../../hooks/useCurrentAvatar';
import type { ScreenProps } from '../../types/navigation';
import { LoadFailureState } from '../components/LoadFailureState';
import { AvatarBuilderScreen } from './AvatarBuilderScreen';
import { AvatarEditor } from './components/AvatarEditor';

/** The touch-up of a paid avatar. The default avatar has none, so its owner gets the builder. */
export const AvatarScreen: React.FC<ScreenProps<'Avatar'>> = ({ navigation }) => {
  const { avatar } = useCurrentAvatar();
  const { status, retryLoad } = useAvatarLoadState();

  if (avatar) return <AvatarEditor key={avatar.id} avatar={avatar} />;
  if (status === 'ready') return <AvatarBuilderScreen />;
  return (
    <Screen
      isPadded={status === 'loading'}
      header={<Header title="Your avatar" onBack={() => navigation.goBack()} />}
    >
      {status === 'failed' ? (
        <LoadFailureState subject="your avatar" onRetry={retryLoad} />
      ) : (
        <DelayedReveal style={styles.skeletons}>
          <Skeleton radius="card" style={styles.skeleton} />
          <Skeleton radius="card" style={styles.skeleton} />
        </DelayedReveal>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  skeletons: { flex: 1, gap: 12, paddingBottom: 12 },
  skeleton: { flex: 1 },
});
