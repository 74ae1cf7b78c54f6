import dayjs from 'dayjs';
import type { Services } from '../../../services/Services';
import { SNAP_COLLECTION } from '../../../services/storage/collections';
import { createRecordRepository } from '../../../services/storage/RecordRepository';
import { createUserFiles } from '../../../services/storage/UserFiles';
import { addDays, getTodayDate } from '../../../utils/calendarDates';
import { DEMO_SNAPS } from '../demoSnaps';
import { loadDemoAsset } from './loadDemoAsset';

export async function seedSnaps(services: Services, uid: string): Promise<void> {
  const repository = createRecordRepository(services.keyValueStore, uid, SNAP_COLLECTION);
  const userFiles = createUserFiles(services.fileStore, uid);

  await Promise.all(
    DEMO_SNAPS.map(async (snap) => {
      const { id, ageInDays, hour, outfit, caption, isFilm, mediaPath, thumbnailPath } = snap;
      for (const path of [mediaPath, thumbnailPath]) {
        await userFiles.copyFile(await loadDemoAsset(`generated/${path}`), path);
      }
      const date = addDays(getTodayDate(), -ageInDays);
      await repository.writeRecord({
        id,
        date,
        mode: isFilm ? 'aiFilm' : 'normal',
        mediaType: 'photo',
        mediaPath,
        thumbnailPath,
        aspectRatio: 3 / 4,
        durationMs: null,
        caption,
        outfitId: outfit.id,
        outfitName: outfit.name,
        itemIds: outfit.itemIds,
        visibility: 'private',
        remoteKey: null,
        likeCount: 0,
        createdAt: dayjs(date).hour(hour).valueOf(),
      });
    }),
  );
}
