import React from 'react';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import type { ClosetItemList } from '../../../hooks/closet/useClosetLists';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatCount } from '../../../utils/format';
import { ChipSection } from './ChipSection';
import { SORT_OPTIONS } from './sortOptions';

interface OrganizeSheetProps {
  itemList: ClosetItemList;
  onStartSelection: () => void;
  onClose: () => void;
}

/** The sort order of the items, and the links to selection and the archive. */
export const OrganizeSheet: React.FC<OrganizeSheetProps> = ({
  itemList,
  onStartSelection,
  onClose,
}) => {
  const navigation = useAppNavigation();
  const { matchingRecords, archivedCount, query, updateQuery } = itemList;
  const closeAndRun = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return (
    <Sheet
      isVisible
      label="Organise"
      hasTitleBar
      onClose={onClose}
      footer={
        <Button label={`Show ${formatCount(matchingRecords.length, 'item')}`} onPress={onClose} />
      }
    >
      <ChipSection title="Sort by" role="radiogroup">
        {SORT_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === query.sortOrder}
            onPress={() => updateQuery({ sortOrder: value })}
          />
        ))}
      </ChipSection>
      <ListGroup color="background">
        <ListRow
          title="Select items"
          icon="checkmark-circle-outline"
          onPress={closeAndRun(onStartSelection)}
        />
        <ListRow
          title="Archive"
          icon="archive-outline"
          value={archivedCount > 0 ? formatCount(archivedCount, 'item') : undefined}
          onPress={closeAndRun(() => navigation.navigate('Archive'))}
        />
      </ListGroup>
    </Sheet>
  );
};
