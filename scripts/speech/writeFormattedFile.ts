import { format, resolveConfig } from 'prettier';

import { writeFileWithDirectory } from './files';

export async function writeFormattedFile(filePath: string, source: string): Promise<void> {
  const options = await resolveConfig(filePath);
  writeFileWithDirectory(filePath, await format(source, { ...options, filepath: filePath }));
}
