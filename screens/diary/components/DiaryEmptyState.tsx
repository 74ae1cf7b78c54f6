import React from 'react';
import { Button } from '../../../components/Button';
import { StateView } from '../../../components/StateView';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTheme } from '../../../utils/theme';

/** Replaces the list of snaps while there are none. */
export const DiaryEmptyState: React.FC = () => {
  const { spacing } = useTheme();
  const navigation = useAppNavigation();
  return (
    <StateView
      size="section"
      illustration="empty-snaps"
      title="Start your outfit diary"
      message="Your photos, videos and films gather here."
      style={{ marginTop: spacing.xxl }}
    >
      <Button
        icon="camera"
        label="Snap today’s outfit"
        onPress={() => navigation.navigate('SnapCamera')}
      />
    </StateView>
  );
};
