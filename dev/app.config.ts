import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import { require as requireTypeScript } from 'tsx/cjs/api';

import examplePublisher from './examplePublisher.json';

// Expo compiles only this file, not the TypeScript that it imports.
const { createAppConfig }: typeof import('../app.config') = requireTypeScript('../app.config.ts', __filename);

export default function createDevelopmentConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // Absolute, because Expo resolves the favicon against the working directory and other paths against `projectRoot`.
  return createAppConfig(examplePublisher, projectRoot, path.dirname(projectRoot));
}
