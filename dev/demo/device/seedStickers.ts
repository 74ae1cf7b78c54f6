import type { Services } from '../../../services/Services';
import { STICKER_COLLECTION } from '../../../services/storage/collections';
import { createRecordRepository } from '../../../services/storage/RecordRepository';
import { createUserFiles } from '../../../services/storage/UserFiles';
import {
  createSpriteArtwork,
  encodeSticker,
  type SpriteFraming,
} from '../../../utils/stickers/stickerArtwork';
import { OUTLINE_COLORS } from '../../../utils/stickers/stickerOptions';
import { DEMO_OUTFITS, getDemoSpriteConfig } from '../demoOutfits';

/** The framing of each sticker, newest first. They show the first demo outfits. */
const DEMO_FRAMINGS: SpriteFraming[] = ['figure', 'face', 'figure', 'figure'];

export async function seedStickers(services: Services, uid: string): Promise<void> {
  const repository = createRecordRepository(services.keyValueStore, uid, STICKER_COLLECTION);
  const userFiles = createUserFiles(services.fileStore, uid);
  const now = Date.now();

  await Promise.all(
    DEMO_FRAMINGS.map(async (framing, index) => {
      const outfit = DEMO_OUTFITS[index];
      const artwork = createSpriteArtwork(getDemoSpriteConfig(outfit), framing);
      const pngPath = `stickers/${outfit.id}.png`;
      await userFiles.writeBytes(pngPath, encodeSticker(artwork, OUTLINE_COLORS[0].value));
      await repository.writeRecord({
        id: outfit.id,
        sourceType: framing === 'face' ? 'avatar' : 'outfit',
        sourceId: framing === 'face' ? null : outfit.id,
        pngPath,
        aspectRatio: artwork.image.width / artwork.image.height,
        createdAt: now - index,
      });
    }),
  );
}
