import React from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { InlineMessage } from '../../../components/InlineMessage';
import { StateView } from '../../../components/StateView';
import { formatCount } from '../../../utils/format';

/** A `StateView` for an unpadded screen that does not scroll. */
export const ScrollableState: React.FC<React.ComponentProps<typeof StateView>> = (stateProps) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
    <StateView {...stateProps} />
  </ScrollView>
);

interface LoadFailureStateProps {
  /** What failed to load, such as "your closet". */
  subject: string;
  onRetry: () => void;
}

export const LoadFailureState: React.FC<LoadFailureStateProps> = ({ subject, onRetry }) => (
  <ScrollableState
    isAlert
    illustration="state-no-clothing-found"
    title={`We couldn’t open ${subject}`}
    message="This phone’s storage didn’t respond. Nothing has been deleted."
  >
    <Button label="Try again" icon="refresh" variant="secondary" onPress={onRetry} />
  </ScrollableState>
);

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

interface UnreadableNoticeProps {
  unreadableCount: number;
  /** The singular name of a record, such as "item". */
  recordName: string;
}

export const UnreadableNotice: React.FC<UnreadableNoticeProps> = ({
  unreadableCount,
  recordName,
}) =>
  unreadableCount > 0 ? (
    <InlineMessage
      tone="warning"
      title={`${formatCount(unreadableCount, recordName)} can’t be read.`}
      message="Nothing was deleted. Updating Pixdrobe may help."
      style={styles.notice}
    />
  ) : null;

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: 16, paddingBottom: 20 },
  notice: { marginHorizontal: 16, marginVertical: 4 },
});
