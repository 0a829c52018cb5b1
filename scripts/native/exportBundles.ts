import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readJson } from './files';
import { runExpoCommand } from './runExpoCommand';

const PLATFORMS = ['android', 'ios'] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { ext: string }[] }>;
}

export interface Bundle {
  platform: Platform;
  bytecode: Buffer;
  /** Every module in the source map, relative to the repository root. JSON modules have no mappings and are absent. */
  modulePaths: string[];
  /** The modules that are assets. A build copies each one, although the export stores identical files once. */
  assetPaths: string[];
}

/** Exports the production entry point for both platforms. */
export function exportBundles(outputDirectory: string): Bundle[] {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpoCommand('expo', ['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory]);
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));

  return PLATFORMS.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const bundlePath = path.join(outputDirectory, bundle);
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    const modulePaths = sources.map((source) => source.replace(/^\//, ''));
    const assetExtensions = new Set(assets.map(({ ext }) => `.${ext}`));
    const assetPaths = modulePaths.filter((modulePath) => assetExtensions.has(path.extname(modulePath)));
    return { platform, bytecode: readFileSync(bundlePath), modulePaths, assetPaths };
  });
}
