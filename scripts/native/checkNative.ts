import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './checkAndroidProject';
import { checkBundle } from './checkBundle';
import { checkIosProject } from './checkIosProject';
import { exportBundles } from './exportBundles';
import { prebuildProjects } from './prebuildProjects';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'beetle-grove-native-'));
process.on('exit', () => rmSync(temporaryDirectory, { recursive: true }));

console.log('Generating the native projects and exporting the bundles. This takes a few minutes.');
const projectRoot = path.join(temporaryDirectory, 'project');
prebuildProjects(projectRoot);
const bundles = exportBundles(path.join(temporaryDirectory, 'export'));

await checkAndroidProject(path.join(projectRoot, 'android'));
checkIosProject(path.join(projectRoot, 'ios'));
bundles.forEach(checkBundle);
