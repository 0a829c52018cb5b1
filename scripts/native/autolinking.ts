import { runExpoCommand } from './runExpoCommand';

interface ExpoModules {
  modules: { packageName: string; projects?: { sourceDir: string }[]; pods?: { podspecDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { root: string }>;
}

export interface NativeLibrary {
  name: string;
  directory: string;
}

/** The libraries that a build for `platform` links, as Gradle and CocoaPods resolve them. */
export function listNativeLibraries(platform: 'android' | 'ios'): NativeLibrary[] {
  const { modules } = runAutolinking<ExpoModules>('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = runAutolinking<ReactNativeModules>('react-native-config', platform);
  return [
    { name: 'react-native', directory: 'node_modules/react-native' },
    ...Object.entries(dependencies).map(([name, { root }]) => ({ name, directory: root })),
    ...modules.flatMap(({ packageName: name, projects = [], pods = [] }) => [
      ...projects.map(({ sourceDir }) => ({ name, directory: sourceDir })),
      ...pods.map(({ podspecDir }) => ({ name, directory: podspecDir })),
    ]),
  ];
}

function runAutolinking<Result>(subcommand: string, platform: string): Result {
  return JSON.parse(runExpoCommand('expo-modules-autolinking', [subcommand, '--platform', platform, '--json']));
}
