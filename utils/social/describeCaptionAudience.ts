import { maskOffensiveWords } from '../../common/wordFilter';
import type { Visibility } from '../../types/records';

/** Says who sees `caption`, and how the server's word filter will change it. */
export function describeCaptionAudience(caption: string, visibility: Visibility): string {
  if (visibility === 'private') return 'Only you can see this caption.';
  const maskedCaption = maskOffensiveWords(caption);
  return maskedCaption === caption
    ? 'Your friends can see this caption.'
    : `Your friends will see “${maskedCaption}”.`;
}
