import React from 'react';
import { StyleSheet } from 'react-native';
import { MAX_CANDIDATE_COUNT } from '../../../common/aiJobs';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import type { CandidateDraft } from '../../../types/aiJobRecords';
import { getDraftKey, mergeDrafts, updateDraft } from '../../../utils/addItem/candidateDrafts';
import { resolveName } from '../../../utils/itemDetails';
import type { DraftList } from './CandidateCard';
import { CandidatePreview } from './CandidatePreview';
import { ItemDetailsFields } from './ItemDetailsFields';

interface CandidateSheetProps extends DraftList {
  /** The draft to edit. The sheet is closed while no draft has this key. */
  draftKey: number | null;
  /** Offers to add a candidate of the same photo. */
  onMarkMissedPiece?: () => void;
  onClose: () => void;
}

/** Edits one draft, or merges it with another of its photo. Each change applies at once. */
export const CandidateSheet: React.FC<CandidateSheetProps> = ({
  candidates,
  drafts,
  onChange,
  draftKey,
  onMarkMissedPiece,
  onClose,
}) => {
  const draft = drafts.find((candidateDraft) => getDraftKey(candidateDraft) === draftKey);
  if (!draft) return null;
  const otherDrafts = drafts.filter((otherDraft) => otherDraft !== draft);

  const mergeWith = (otherDraft: CandidateDraft): void => {
    onChange(mergeDrafts(drafts, draft, otherDraft));
    onClose();
  };

  return (
    <Sheet
      isVisible
      label="Edit piece"
      hasTitleBar
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <ItemDetailsFields
        details={draft}
        onChange={(changes) => onChange(updateDraft(drafts, getDraftKey(draft), changes))}
      />
      {otherDrafts.length > 0 && (
        <ListGroup title="One piece that we split in two?" color="background">
          {otherDrafts.map((otherDraft) => (
            <ListRow
              key={getDraftKey(otherDraft)}
              title={`Merge with ${resolveName(otherDraft)}`}
              leading={
                <CandidatePreview
                  draft={otherDraft}
                  candidates={candidates}
                  style={styles.thumbnail}
                />
              }
              trailing={<Icon name="git-merge-outline" size={20} color="primaryText" />}
              hasChevron={false}
              onPress={() => mergeWith(otherDraft)}
            />
          ))}
        </ListGroup>
      )}
      {onMarkMissedPiece && candidates.length < MAX_CANDIDATE_COUNT && (
        <ListGroup title="More in this photo?" color="background">
          <ListRow icon="scan-outline" title="Mark a piece we missed" onPress={onMarkMissedPiece} />
        </ListGroup>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({ thumbnail: { width: 44, height: 44 } });
