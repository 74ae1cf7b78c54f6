import React from 'react';
import { Button } from '../../components/Button';
import { ScrollableState } from './ScrollableState';

interface LoadFailureStateProps {
  /** What failed to load, such as "your closet". */
  subject: string;
  onRetry: () => void;
}

export const LoadFailureState: React.FC<LoadFailureStateProps> = ({ subject, onRetry }) => (
  <ScrollableState
    isAlert
    illustration="state-failed"
    title={`We couldn’t open ${subject}`}
    message="This phone’s storage didn’t respond. Nothing has been deleted."
  >
    <Button label="Try again" icon="refresh" variant="secondary" onPress={onRetry} />
  </ScrollableState>
);
