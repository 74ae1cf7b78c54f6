import dayjs from 'dayjs';
import type { Services } from '../../../services/Services';
import { OUTFIT_COLLECTION } from '../../../services/storage/collections';
import { createRecordRepository } from '../../../services/storage/RecordRepository';
import { createUserFiles } from '../../../services/storage/UserFiles';
import { DEMO_COMBINATIONS, DEMO_OUTFITS, getDemoSpriteConfig } from '../demoOutfits';
import { loadDemoAsset } from './loadDemoAsset';

export async function seedOutfits(services: Services, uid: string): Promise<void> {
  const repository = createRecordRepository(services.keyValueStore, uid, OUTFIT_COLLECTION);
  const userFiles = createUserFiles(services.fileStore, uid);

  await Promise.all(
    DEMO_OUTFITS.map(async (outfit, index) => {
      const renderPath = `outfits/${outfit.id}.png`;
      await userFiles.copyFile(await loadDemoAsset(`generated/${renderPath}`), renderPath);
      await repository.writeRecord({
        id: outfit.id,
        name: outfit.name,
        itemIds: outfit.itemIds,
        sourcePhotoPath: null,
        renderPath,
        spriteConfig: getDemoSpriteConfig(outfit),
        backdrop: outfit.backdrop,
        isFavorite: outfit.isFavorite ?? false,
        createdAt: dayjs()
          .subtract(30 + 2 * index, 'day')
          .valueOf(),
      });
    }),
  );
  for (const [index, combination] of DEMO_COMBINATIONS.entries()) {
    await repository.writeRecord({
      ...combination,
      sourcePhotoPath: null,
      renderPath: null,
      spriteConfig: null,
      isFavorite: false,
      createdAt: dayjs()
        .subtract(31 + 2 * index, 'day')
        .valueOf(),
    });
  }
}
