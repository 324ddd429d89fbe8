import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands `content` to the user as a file, through the system's share sheet. */
export async function saveTextFile(
  fileName: string,
  content: string,
  mimeType: string,
): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}
