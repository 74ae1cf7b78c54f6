import React, { useState } from 'react';
import { InlineEditRow, type InlineEditRowProps } from '../../components/InlineEditRow';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { DiscardChangesSheet } from './DiscardChangesSheet';

/** An `InlineEditRow` that asks before its screen is left with text that cannot be saved. */
export const GuardedEditRow: React.FC<Omit<InlineEditRowProps, 'onInvalidChange'>> = (props) => {
  const [isInvalid, setIsInvalid] = useState(false);
  const guard = useLeaveGuard(isInvalid);
  return (
    <>
      <InlineEditRow {...props} onInvalidChange={setIsInvalid} />
      <DiscardChangesSheet guard={guard} />
    </>
  );
};
