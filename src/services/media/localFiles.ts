// A picker's file is in a cache that the system may clear, so an unsent upload keeps its own copy.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// expo-file-system leaves these unescaped, and Android's java.net.URI then rejects the path.
const UNESCAPED_URI_CHARACTERS = /[[\]^|]/g;

// The document directory moves when iOS updates the app, so no absolute URI is ever stored.
function getPendingDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'uploads-v1', userId);
}

export async function readByteCount(uri: string): Promise<number> {
  return new File(uri).size;
}

export async function savePendingFile(
  userId: string,
  clientId: string,
  uri: string,
): Promise<void> {
  const directory = getPendingDirectory(userId);
  directory.create({ intermediates: true, idempotent: true });
  await new File(uri).copy(new File(directory, clientId));
}

export async function findPendingFileUri(userId: string, clientId: string): Promise<string | null> {
  const file = new File(getPendingDirectory(userId), clientId);
  return file.exists ? file.uri : null;
}

export async function deletePendingFile(userId: string, clientId: string): Promise<void> {
  const file = new File(getPendingDirectory(userId), clientId);
  if (file.exists) file.delete();
}

export async function deleteAllPendingFiles(userId: string): Promise<void> {
  const directory = getPendingDirectory(userId);
  if (directory.exists) directory.delete();
}

/** Downloads `url` and offers it in the system's share sheet, which can save or open it. */
export async function saveRemoteFile(url: string, name: string, mimeType: string): Promise<void> {
  const destination = new File(Paths.cache, name.replace(UNESCAPED_URI_CHARACTERS, '_'));
  const file = await File.downloadFileAsync(url, destination, { idempotent: true });
  await shareAsync(file.uri, { mimeType });
}
