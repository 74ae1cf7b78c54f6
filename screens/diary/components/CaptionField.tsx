import React from 'react';
import { MAX_CAPTION_LENGTH } from '../../../common/social';
import { AppText } from '../../../components/AppText';
import { TextField } from '../../../components/TextField';
import { COMPACT_FONT_SCALE_LIMIT } from '../../../constants/theme';
import type { Visibility } from '../../../types/records';
import { describeCaptionAudience } from '../../../utils/social/describeCaptionAudience';

interface CaptionFieldProps {
  caption: string | undefined;
  visibility: Visibility;
  onChange: (caption: string) => void;
}

export const CaptionField: React.FC<CaptionFieldProps> = ({
  caption = '',
  visibility,
  onChange,
}) => (
  <TextField
    isLabelHidden
    label="Caption"
    icon="chatbubble-outline"
    placeholder="Add a caption"
    hint={caption === '' ? undefined : describeCaptionAudience(caption, visibility)}
    value={caption}
    maxLength={MAX_CAPTION_LENGTH}
    enterKeyHint="done"
    onChangeText={onChange}
    rightAccessory={
      caption !== '' && (
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {`${caption.length}/${MAX_CAPTION_LENGTH}`}
        </AppText>
      )
    }
  />
);
