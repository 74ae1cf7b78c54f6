import type { UserSession } from './UserSession';

type ImageExtension = 'png' | 'gif';

/**
 * Writes `bytes` to the cache directory and resolves to the file's URI. Each call has a file of its
 * own, because a nearby transfer may still read the previous one.
 */
export async function writeTemporaryImage(
  { services }: UserSession,
  subject: string,
  extension: ImageExtension,
  bytes: Uint8Array,
): Promise<string> {
  const fileName = `pixdrobe-${subject}-${services.createId().slice(0, 8)}.${extension}`;
  const writer = await services.fileStore.openTemporaryWriter(fileName);
  await writer.write(bytes);
  return writer.close();
}

export async function shareImage(
  session: UserSession,
  subject: string,
  extension: ImageExtension,
  bytes: Uint8Array,
): Promise<void> {
  const uri = await writeTemporaryImage(session, subject, extension, bytes);
  await session.services.sharing.shareFile(uri, `image/${extension}`);
}
