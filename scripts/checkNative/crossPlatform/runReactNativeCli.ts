import { spawnSync, type SpawnSyncReturns } from 'node:child_process';

export function runReactNativeCli(
  projectRoot: string,
  cliArguments: string[],
): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    cwd: projectRoot,
    encoding: 'utf8',
  });
}
