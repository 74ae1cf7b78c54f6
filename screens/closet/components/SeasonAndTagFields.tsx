import React, { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ListGroup } from '../../../components/ListGroup';
import { useUpdateItems } from '../../../hooks/closet/useItemActions';
import { useItems } from '../../../hooks/useRecords';
import { useToast } from '../../../hooks/useToast';
import { seasonSchema, type Item, type Season } from '../../../types/records';
import { addTags, getTagsError, listOfferedTags, parseTags } from '../../../utils/closet/itemTags';
import { getItemSeasons } from '../../../utils/seasons';
import { GuardedEditRow } from '../../components/GuardedEditRow';
import { ChipSection } from './ChipSection';
import { SeasonChips } from './SeasonChips';

function describeSeasons(items: Item[]): string | undefined {
  if (items.every((item) => getItemSeasons(item).length === 0)) return 'All year';
  return items.length === 1 && !items[0].seasons ? 'Suggested' : undefined;
}

interface SeasonAndTagFieldsProps {
  items: Item[];
}

/** A chip is on when all of `items` have its value. A press removes it from all, or adds it to all. */
export const SeasonAndTagFields: React.FC<SeasonAndTagFieldsProps> = ({ items }) => {
  const updateItems = useUpdateItems(items);
  const showToast = useToast();
  const closetItems = useItems().records;
  const offeredTags = useMemo(() => listOfferedTags(closetItems), [closetItems]);
  const sharedSeasons = seasonSchema.options.filter((season) =>
    items.every((item) => getItemSeasons(item).includes(season)),
  );
  const isSharedTag = (tag: string): boolean => items.every(({ tags }) => tags?.includes(tag));

  const toggleSeason = (season: Season): void =>
    updateItems((item) => {
      const otherSeasons = getItemSeasons(item).filter((other) => other !== season);
      return { seasons: sharedSeasons.includes(season) ? otherSeasons : [...otherSeasons, season] };
    });

  const saveTags = (newTags: string[]): void => {
    const message = getTagsError(items, newTags);
    if (message) showToast({ message, tone: 'error' });
    else updateItems(({ tags }) => ({ tags: addTags(tags, newTags) }));
  };

  const removeTag = (tag: string): void =>
    updateItems(({ tags }) => ({ tags: tags?.filter((other) => other !== tag) }));

  return (
    <ListGroup>
      <View style={styles.chips}>
        <ChipSection title="Seasons" detail={describeSeasons(items)}>
          <SeasonChips selectedSeasons={sharedSeasons} onToggle={toggleSeason} />
        </ChipSection>
        <ChipSection title="Tags">
          {offeredTags.map((tag) => (
            <Chip
              key={tag}
              role="checkbox"
              label={tag}
              isSelected={isSharedTag(tag)}
              onPress={() => (isSharedTag(tag) ? removeTag(tag) : saveTags([tag]))}
            />
          ))}
        </ChipSection>
      </View>
      <GuardedEditRow
        label="New tag"
        value=""
        placeholder="Add your own"
        getValidationError={(text) => getTagsError(items, parseTags(text, offeredTags))}
        onSave={(text) => saveTags(parseTags(text, offeredTags))}
      />
    </ListGroup>
  );
};

const styles = StyleSheet.create({ chips: { gap: 8, padding: 16, paddingBottom: 8 } });
