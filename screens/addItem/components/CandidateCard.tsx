import React, { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Candidate } from '../../../common/aiJobs';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Illustration } from '../../../components/Illustration';
import { PressableScale } from '../../../components/PressableScale';
import { Sheet } from '../../../components/Sheet';
import { CATEGORY_DETAILS } from '../../../constants/categories';
import { useCardLayout } from '../../../hooks/addItem/useCardLayout';
import type { CandidateDraft } from '../../../types/aiJobRecords';
import { getDraftKey, splitDraft, updateDraft } from '../../../utils/addItem/candidateDrafts';
import { resolveName } from '../../../utils/itemDetails';
import { useThemedStyles } from '../../../utils/theme';
import { TileCheckIndicator } from '../../components/TileCheckIndicator';
import { CandidateNotes } from './CandidateNotes';
import { CandidatePreview } from './CandidatePreview';
import { createCardStyles } from './cardStyles';
import { NumberTag } from './NumberTag';

const ENLARGED_HEIGHT_FRACTION = 0.55;

/** The candidates of one photo, with the user's edits. */
export interface DraftList {
  candidates: Candidate[];
  drafts: CandidateDraft[];
  onChange: (drafts: CandidateDraft[]) => void;
}

interface CandidateCardProps extends DraftList {
  draft: CandidateDraft;
  tagIndex: number;
  isDisabled: boolean;
  isLarge?: boolean;
  /** Without it the card shows no details. */
  onEdit?: () => void;
}

export const CandidateCard: React.FC<CandidateCardProps> = ({
  candidates,
  drafts,
  onChange,
  draft,
  tagIndex,
  isDisabled,
  isLarge,
  onEdit,
}) => {
  const styles = useThemedStyles(createCardStyles);
  const { hasCategoryIcon } = useCardLayout();
  const windowHeight = useWindowDimensions().height;
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { isKept, category, colour } = draft;
  const name = resolveName(draft);
  const { label, illustration } = CATEGORY_DETAILS[category];
  const summary = colour ? `${label} · ${colour}` : label;

  return (
    <View style={[styles.card, isKept && styles.keptCard]}>
      <View>
        <PressableScale
          role="checkbox"
          aria-label={`Keep ${name}`}
          aria-checked={isKept}
          haptic="selection"
          isDisabled={isDisabled}
          onPress={() => onChange(updateDraft(drafts, getDraftKey(draft), { isKept: !isKept }))}
        >
          <CandidatePreview
            draft={draft}
            candidates={candidates}
            style={[styles.picture, isLarge && styles.largePicture]}
          />
          <NumberTag index={tagIndex} style={styles.tag} />
          <TileCheckIndicator isChecked={isKept} style={styles.indicator} />
        </PressableScale>
        <IconButton
          color="primary"
          icon="expand-outline"
          label={`Enlarge ${name}`}
          onPress={() => setIsEnlarged(true)}
          style={styles.enlargeButton}
        />
      </View>
      {onEdit && (
        <PressableScale
          aria-label={`Edit ${name}: ${summary}`}
          isDisabled={isDisabled}
          onPress={onEdit}
          style={styles.caption}
        >
          {hasCategoryIcon && <Illustration name={illustration} />}
          <View style={styles.texts}>
            <AppText variant="footnoteStrong" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {summary}
            </AppText>
          </View>
          <Icon name="chevron-down" size={14} color="textSecondary" />
        </PressableScale>
      )}
      {draft.parts.length === 0 && (
        <CandidateNotes
          candidate={candidates[getDraftKey(draft)]}
          showsDuplicate={onEdit !== undefined}
        />
      )}
      {isEnlarged && (
        <Sheet isVisible hasTitleBar label={name} onClose={() => setIsEnlarged(false)}>
          <CandidatePreview
            draft={{ ...draft, isKept: true }}
            candidates={candidates}
            style={{ height: windowHeight * ENLARGED_HEIGHT_FRACTION }}
          />
        </Sheet>
      )}
      {draft.parts.length > 0 && (
        <Button
          variant="text"
          size="small"
          label="Undo merge"
          isDisabled={isDisabled}
          onPress={() => onChange(splitDraft(drafts, draft, candidates))}
        />
      )}
    </View>
  );
};
