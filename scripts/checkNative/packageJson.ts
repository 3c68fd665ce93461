import { readProjectFile } from './projectFiles';

interface PackageJson {
  version: string;
  dependencies: Record<string, string>;
  codegenConfig: {
    name: string;
    jsSrcsDir: string;
    android: { javaPackageName: string };
    ios: { modulesProvider: Record<string, string> };
  };
}

export function readPackageJson(projectRoot: string): PackageJson {
  return JSON.parse(readProjectFile(projectRoot, 'package.json'));
}
