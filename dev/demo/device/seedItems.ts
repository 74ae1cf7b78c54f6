import dayjs from 'dayjs';
import type { Services } from '../../../services/Services';
import { ITEM_COLLECTION } from '../../../services/storage/collections';
import { createRecordRepository } from '../../../services/storage/RecordRepository';
import { createUserFiles } from '../../../services/storage/UserFiles';
import type { Item } from '../../../types/records';
import { DEMO_GARMENTS } from '../demoGarments';
import { loadDemoAsset } from './loadDemoAsset';

const IMAGE_SIZE_PX = 1024;
const THUMBNAIL_SIZE_PX = 400;
/** The garments are listed by category. A stride coprime with their count mixes the categories. */
const AGE_STRIDE = 7;
const PRICES_BY_ID: Partial<Record<string, number>> = {
  'black-loafers': 95,
  'blue-jeans': 70,
  'camel-coat': 220,
  'canvas-tote': 12,
  'cherry-bomber': 89.9,
  'gold-pleated-skirt': 45,
  'striped-tee': 18,
  'white-trainers': 65,
};

const DETAILS_BY_ID: Partial<Record<string, Partial<Item>>> = {
  'black-loafers': { tags: ['Work'], size: '38' },
  'brown-boots': { tags: ['Weekend'], isFavorite: true },
  'cherry-bomber': { tags: ['Going out', 'Weekend'], isFavorite: true, size: 'M' },
  'lilac-hoodie': { tags: ['Cosy'] },
  'red-cable-knit': { tags: ['Cosy'], isFavorite: true },
  'white-shirt': { tags: ['Work'], brand: 'Linden & Co' },
  'olive-tea-dress': { seasons: ['spring', 'summer'] },
};

export async function seedItems(services: Services, uid: string): Promise<void> {
  const repository = createRecordRepository(services.keyValueStore, uid, ITEM_COLLECTION);
  const userFiles = createUserFiles(services.fileStore, uid);
  const writePng = async (uri: string, maxSizePx: number, path: string): Promise<void> => {
    const image = await services.imageProcessor.resizeImage(uri, { maxSizePx, format: 'png' });
    await userFiles.copyFile(image.uri, path);
  };

  await Promise.all(
    DEMO_GARMENTS.map(async ({ file, ...garment }, index) => {
      const uri = await loadDemoAsset(`assets/garments/${file}`);
      const imagePath = `items/${garment.id}.png`;
      const thumbnailPath = `items/${garment.id}-thumbnail.png`;
      await writePng(uri, IMAGE_SIZE_PX, imagePath);
      await writePng(uri, THUMBNAIL_SIZE_PX, thumbnailPath);
      const ageInDays = 45 + 2 * ((index * AGE_STRIDE) % DEMO_GARMENTS.length);
      await repository.writeRecord({
        ...garment,
        notes: '',
        imagePath,
        thumbnailPath,
        sourcePhotoPath: null,
        isCutOut: true,
        price: PRICES_BY_ID[garment.id] ?? null,
        isArchived: false,
        ...DETAILS_BY_ID[garment.id],
        createdAt: dayjs().subtract(ageInDays, 'day').valueOf(),
      });
    }),
  );
}
