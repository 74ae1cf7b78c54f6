import React from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { useItemSelection } from '../../../hooks/closet/useItemSelection';
import type { LoadState } from '../../../hooks/combineLoadStates';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Item } from '../../../types/records';
import { LoadFailureState } from '../../components/LoadFailureState';
import { GridSkeleton } from './GridSkeleton';
import { ItemGrid } from './ItemGrid';
import { SelectionActions } from './SelectionActions';
import { SelectionHeader } from './SelectionHeader';

interface ItemListPageProps {
  title: string;
  /** One sentence above the grid. */
  description: string;
  items: Item[];
  loadState: LoadState;
  emptyState: React.ReactNode;
  isArchive?: boolean;
}

/** A page with a subset of the items, which can be opened or selected. */
export const ItemListPage: React.FC<ItemListPageProps> = ({
  title,
  description,
  items,
  loadState,
  emptyState,
  isArchive,
}) => {
  const navigation = useAppNavigation();
  const selection = useItemSelection(items);
  const isSelecting = selection.selectedIds !== null;
  const hasItems = loadState.status === 'ready' && items.length > 0;

  return (
    <Screen
      isPadded={false}
      header={
        isSelecting ? (
          <SelectionHeader selection={selection} visibleItems={items} />
        ) : (
          <Header title={title} onBack={() => navigation.goBack()}>
            {hasItems && (
              <Button label="Select" variant="text" onPress={() => selection.selectItems([])} />
            )}
          </Header>
        )
      }
      hasFooterBar
      footer={isSelecting && <SelectionActions selection={selection} isArchive={isArchive} />}
    >
      {loadState.status === 'loading' && <GridSkeleton />}
      {loadState.status === 'failed' && (
        <LoadFailureState subject="your closet" onRetry={loadState.retryLoad} />
      )}
      {loadState.status === 'ready' && !hasItems && emptyState}
      {hasItems && (
        <ItemGrid
          items={items}
          selection={selection}
          header={
            <AppText variant="footnote" color="textSecondary" align="center">
              {description}
            </AppText>
          }
        />
      )}
    </Screen>
  );
};
