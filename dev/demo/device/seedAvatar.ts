import dayjs from 'dayjs';
import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from '../../../common/sprite/defaultAvatar';
import type { Services } from '../../../services/Services';
import { AVATAR_COLLECTION } from '../../../services/storage/collections';
import { createRecordRepository } from '../../../services/storage/RecordRepository';
import { createUserFiles } from '../../../services/storage/UserFiles';
import { loadDemoAsset } from './loadDemoAsset';

export async function seedAvatar(services: Services, uid: string): Promise<void> {
  const facePhotoPath = 'avatars/demo-avatar.jpg';
  const facePhotoUri = await loadDemoAsset('assets/photos/face.jpg');
  await createUserFiles(services.fileStore, uid).copyFile(facePhotoUri, facePhotoPath);
  await createRecordRepository(services.keyValueStore, uid, AVATAR_COLLECTION).writeRecord({
    id: 'demo-avatar',
    traits: DEFAULT_AVATAR_TRAITS,
    bodyShape: DEFAULT_BODY_SHAPE,
    facePhotoPath,
    isCurrent: true,
    createdAt: dayjs().subtract(90, 'day').valueOf(),
  });
}
