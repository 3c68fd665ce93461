import fs from 'node:fs';
import path from 'node:path';

import { readPackageJson } from '../packageJson';
import { runReactNativeCli } from './runReactNativeCli';

const PLATFORMS = ['android', 'ios'] as const;
const NATIVE_ENTRY_PATTERN = /^android$|\.podspec$/;

interface CliConfig {
  dependencies: Record<string, { platforms: Record<(typeof PLATFORMS)[number], object | null> }>;
}

export function findAutolinkingProblems(projectRoot: string): string[] {
  const { status, stdout, stderr } = runReactNativeCli(projectRoot, ['config']);
  if (status !== 0) {
    return [`react-native config exited with status ${status}: ${stderr}`];
  }
  const config: CliConfig = JSON.parse(stdout);
  return Object.keys(readPackageJson(projectRoot).dependencies)
    .filter(
      packageName => packageName !== 'react-native' && hasNativeCode(projectRoot, packageName),
    )
    .flatMap(packageName =>
      PLATFORMS.filter(platform => !config.dependencies[packageName]?.platforms[platform]).map(
        platform => `${packageName} is not autolinked on ${platform}`,
      ),
    );
}

function hasNativeCode(projectRoot: string, packageName: string): boolean {
  const entryNames = fs.readdirSync(path.join(projectRoot, 'node_modules', packageName));
  return entryNames.some(name => NATIVE_ENTRY_PATTERN.test(name));
}
