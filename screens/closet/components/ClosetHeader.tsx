import React, { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';
import { useBackButton } from '../../../hooks/closet/useBackButton';
import type { ClosetQueryState } from '../../../hooks/closet/useClosetQuery';
import { BalanceButton } from '../../components/BalanceButton';

interface SearchRowProps {
  queryState: ClosetQueryState;
  label: string;
  sortButton: React.ReactNode;
}

const SearchRow: React.FC<SearchRowProps> = ({ queryState, label, sortButton }) => {
  const { query, updateQuery } = queryState;
  const closeSearch = useCallback(() => updateQuery({ searchText: null }), [updateQuery]);
  useBackButton(closeSearch);

  return (
    <View style={styles.searchRow}>
      <SearchField
        autoFocus={query.searchText === ''}
        label={label}
        value={query.searchText ?? ''}
        onChangeText={(searchText) => updateQuery({ searchText })}
        style={styles.searchField}
      />
      {sortButton}
      <Button label="Cancel" variant="text" onPress={closeSearch} />
    </View>
  );
};

interface ClosetHeaderProps {
  /** Null for a segment with nothing to search or sort. */
  queryState: ClosetQueryState | null;
  searchLabel: string;
  sortLabel: string;
  onSortPress: () => void;
}

/** The title row, which the search field replaces while a search is open. */
export const ClosetHeader: React.FC<ClosetHeaderProps> = ({
  queryState,
  searchLabel,
  sortLabel,
  onSortPress,
}) => {
  if (!queryState) {
    return (
      <Header variant="large" title="Closet">
        <BalanceButton />
      </Header>
    );
  }

  const { query, updateQuery } = queryState;
  const isCustomized = query.sortOrder !== 'newest';
  const sortButton = (
    <IconButton
      icon="swap-vertical"
      label={sortLabel}
      variant={isCustomized ? 'tint' : 'plain'}
      onPress={onSortPress}
    />
  );

  return query.searchText === null ? (
    <Header variant="large" title="Closet">
      <IconButton
        icon="search-outline"
        label="Search"
        onPress={() => updateQuery({ searchText: '' })}
      />
      {sortButton}
      <BalanceButton />
    </Header>
  ) : (
    <SearchRow queryState={queryState} label={searchLabel} sortButton={sortButton} />
  );
};

const styles = StyleSheet.create({
  searchRow: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 8,
  },
  searchField: { flex: 1, marginRight: 4 },
});
