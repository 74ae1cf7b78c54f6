import React from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { StateView } from '../../../components/StateView';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTheme } from '../../../utils/theme';

/** Shown while the closet has no complete outfit. */
export const NoSuggestionsCard: React.FC = () => {
  const { spacing } = useTheme();
  const navigation = useAppNavigation();
  return (
    <Card style={{ marginHorizontal: spacing.lg }}>
      <StateView
        size="section"
        illustration="empty-outfits"
        title="A look for every morning"
        message="Add a top and a bottom, or a dress, and we’ll suggest what to wear."
      >
        <Button icon="add" label="Add clothes" onPress={() => navigation.navigate('AddItem')} />
      </StateView>
    </Card>
  );
};
