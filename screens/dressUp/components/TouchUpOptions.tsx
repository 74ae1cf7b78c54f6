import React, { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { AvatarTraits } from '../../../common/sprite/schemas';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { OptionSheet } from '../../../components/OptionSheet';
import { PressableScale } from '../../../components/PressableScale';
import { MIN_TOUCH_TARGET, type Theme } from '../../../constants/theme';
import {
  getTabOptions,
  type ColorChoice,
  type TouchUpTab,
} from '../../../utils/dressUp/touchUpOptions';
import { useThemedStyles } from '../../../utils/theme';
import { TraitColorRow } from './TraitColorRow';
import { TraitTileGroup } from './TraitTileGroup';

interface TouchUpOptionsProps {
  tab: TouchUpTab;
  traits: AvatarTraits;
  originalTraits: AvatarTraits;
  /** Lets the colours scroll away, where the panel has no room to keep them in view. */
  isCompact: boolean;
  onChange: (changes: Partial<AvatarTraits>) => void;
}

/** One tab's colours and tiles. The hair tab opens at the current style's group. */
export const TouchUpOptions: React.FC<TouchUpOptionsProps> = ({
  tab,
  traits,
  originalTraits,
  isCompact,
  onChange,
}) => {
  const styles = useThemedStyles(createStyles);
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsByTitle = useRef(new Map<string, number>());
  const [isJumpListVisible, setIsJumpListVisible] = useState(false);
  const { colorChoice, tileGroups } = getTabOptions(tab, traits);
  const isHairTab = tab === 'Hair';
  const areColorsPinned = isHairTab && !isCompact;
  const selectedGroup = tileGroups.find(({ options }) =>
    options.some(({ isSelected }) => isSelected),
  );

  const scrollToGroup = (title: string, isAnimated = true): void =>
    scrollViewRef.current?.scrollTo({ y: offsetsByTitle.current.get(title), animated: isAnimated });
  const handleGroupLayout = (title: string, offset: number): void => {
    const isFirstLayout = !offsetsByTitle.current.has(title);
    offsetsByTitle.current.set(title, offset);
    if (isFirstLayout && areColorsPinned && title === selectedGroup?.title)
      scrollToGroup(title, false);
  };

  const renderTitle = (title: string): React.ReactNode => (
    <AppText variant="footnoteStrong" color="textSecondary" style={styles.titleText}>
      {title}
    </AppText>
  );
  const renderColorRow = (choice: ColorChoice): React.ReactNode => (
    <TraitColorRow
      choice={choice}
      traits={traits}
      originalTraits={originalTraits}
      isWrapped={tab === 'Skin'}
      onChange={onChange}
    />
  );
  const tabColorRow = colorChoice && (
    <>
      {!isHairTab && <View style={styles.title}>{renderTitle(colorChoice.title)}</View>}
      {renderColorRow(colorChoice)}
    </>
  );

  return (
    <>
      {areColorsPinned && tabColorRow}
      <ScrollView ref={scrollViewRef} persistentScrollbar contentContainerStyle={styles.content}>
        {!areColorsPinned && tabColorRow}
        {tileGroups.map((group) => (
          <View
            key={group.title}
            onLayout={({ nativeEvent }) => handleGroupLayout(group.title, nativeEvent.layout.y)}
          >
            {isHairTab ? (
              <PressableScale
                aria-label={`${group.title}, jump to another group`}
                onPress={() => setIsJumpListVisible(true)}
                style={[styles.title, styles.titleButton]}
              >
                {renderTitle(group.title)}
                <Icon name="chevron-down" size={14} color="textSecondary" />
              </PressableScale>
            ) : (
              <View style={styles.title}>{renderTitle(group.title)}</View>
            )}
            {group.colorChoice && renderColorRow(group.colorChoice)}
            <TraitTileGroup
              group={group}
              traits={traits}
              crop={isHairTab ? 'head' : 'face'}
              onChange={onChange}
            />
          </View>
        ))}
        <AppText variant="footnote" color="textSecondary" style={styles.note}>
          Friends see your name and pixel portrait, never your photo or measurements.
        </AppText>
      </ScrollView>
      <OptionSheet
        isVisible={isJumpListVisible}
        title="Hairstyles"
        options={tileGroups.map(({ title }) => ({ value: title, label: title }))}
        value={selectedGroup?.title ?? null}
        onSelect={scrollToGroup}
        onClose={() => setIsJumpListVisible(false)}
      />
    </>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { paddingBottom: spacing.md },
    title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    titleButton: {
      minHeight: MIN_TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
    },
    titleText: { flexShrink: 1 },
    note: { marginTop: spacing.sm, marginHorizontal: spacing.lg },
  });
