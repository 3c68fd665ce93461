import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { KOTLIN_DIRECTORY } from '../android/androidPaths';
import { findCaptures } from '../findCaptures';
import { readPackageJson } from '../packageJson';
import { listProjectFiles, readProjectFile, readProjectFiles } from '../projectFiles';
import {
  listJavaSignatures,
  listKotlinSignatures,
  listObjectiveCSignatures,
} from './methodSignatures';
import { runReactNativeCli } from './runReactNativeCli';

// Unlike the Gradle plugin, the CLI ignores codegenConfig.android.javaPackageName.
const GENERATED_JAVA_DIRECTORY =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';
const GENERATED_HEADER_DIRECTORY = 'build/generated/ios/ReactCodegen';

/** Runs codegen, and compares each module's implementations with the generated declarations. */
export function findTurboModuleProblems(projectRoot: string): string[] {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'wantwait-codegen-'));
  try {
    const cliArguments = ['codegen', '--platform', 'all', '--outputPath', outputDirectory];
    const { status, stdout, stderr } = runReactNativeCli(projectRoot, cliArguments);
    if (status !== 0) {
      return [`react-native codegen exited with status ${status}:\n${stdout}${stderr}`];
    }
    return listModuleNames(projectRoot).flatMap(moduleName =>
      [
        ...findAndroidProblems(projectRoot, outputDirectory, moduleName),
        ...findIosProblems(projectRoot, outputDirectory, moduleName),
      ].map(problem => `${moduleName}: ${problem}`),
    );
  } finally {
    fs.rmSync(outputDirectory, { recursive: true, force: true });
  }
}

function listModuleNames(projectRoot: string): string[] {
  const { jsSrcsDir } = readPackageJson(projectRoot).codegenConfig;
  return listProjectFiles(projectRoot, jsSrcsDir, ['.ts']).flatMap(filePath =>
    findCaptures(filePath, /\/Native(\w+)\.ts$/g),
  );
}

function findAndroidProblems(
  projectRoot: string,
  outputDirectory: string,
  moduleName: string,
): string[] {
  const specName = `Native${moduleName}Spec`;
  const qualifiedSpecName = `${readPackageJson(projectRoot).codegenConfig.android.javaPackageName}.${specName}`;
  const sources = readProjectFiles(projectRoot, KOTLIN_DIRECTORY, ['.kt']).filter(source =>
    source.includes(`import ${qualifiedSpecName}`),
  );
  const moduleSource = sources.find(source => source.includes(`${specName}(`));
  if (moduleSource === undefined) {
    return [`no Kotlin class extends ${qualifiedSpecName}`];
  }
  const [className] = findCaptures(moduleSource, /^class (\w+)/gm);
  if (!sources.some(source => source.includes(`${specName}.NAME to ::${className}`))) {
    return [`Kotlin class ${className} is not registered in the ReactPackage`];
  }
  const javaSpec = readProjectFile(outputDirectory, `${GENERATED_JAVA_DIRECTORY}/${specName}.java`);
  const implementedSignatures = listKotlinSignatures(moduleSource);
  return listJavaSignatures(javaSpec)
    .filter(signature => !implementedSignatures.includes(signature))
    .map(signature => `Kotlin does not implement ${signature}`);
}

function findIosProblems(
  projectRoot: string,
  outputDirectory: string,
  moduleName: string,
): string[] {
  // Codegen excludes such a module from iOS.
  if (moduleName.endsWith('Android')) {
    return [];
  }
  const { name, ios } = readPackageJson(projectRoot).codegenConfig;
  const className = ios.modulesProvider[moduleName];
  if (className === undefined) {
    return ['not registered in codegenConfig.ios.modulesProvider'];
  }
  const sources = readProjectFiles(projectRoot, 'ios', ['.mm']).join('\n');
  const header = readProjectFile(
    outputDirectory,
    `${GENERATED_HEADER_DIRECTORY}/${name}/${name}.h`,
  );
  const implementedSignatures = listObjectiveCSignatures(sources, `@implementation ${className}`);
  return listObjectiveCSignatures(header, `@protocol Native${moduleName}Spec`)
    .filter(signature => !implementedSignatures.includes(signature))
    .map(signature => `Objective-C class ${className} does not implement ${signature}`);
}
