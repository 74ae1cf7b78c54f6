import React from 'react';
import { Button } from '../../../components/Button';
import { ScrollableState } from '../../components/ScrollableState';

interface NoMatchesStateProps {
  onClearFilters: () => void;
}

export const NoMatchesState: React.FC<NoMatchesStateProps> = ({ onClearFilters }) => (
  <ScrollableState
    size="section"
    illustration="state-no-clothing-found"
    title="Nothing matches"
    message="Try another word, or fewer filters."
  >
    <Button label="Clear filters" variant="secondary" onPress={onClearFilters} />
  </ScrollableState>
);
