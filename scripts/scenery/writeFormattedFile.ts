import { writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';

/** Generated files are committed, so they have to pass `npm run format:check`. */
export async function writeFormattedFile(file: string, source: string): Promise<void> {
  await writeFile(file, await format(source, { ...(await resolveConfig(file)), filepath: file }));
}
