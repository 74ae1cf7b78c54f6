import React from 'react';
import { StyleSheet } from 'react-native';
import { InlineMessage } from '../../components/InlineMessage';
import { formatCount } from '../../utils/format';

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

const styles = StyleSheet.create({ notice: { marginHorizontal: 16, marginVertical: 4 } });
