import path from 'node:path';

import { parse } from '@bacons/xcode/json';
import * as v from '@badrap/valita';

import { readProjectFile } from '../projectFiles';

export const PBXPROJ_PATH = 'ios/Wantwait.xcodeproj/project.pbxproj';

const EXTENSION_PRODUCT_TYPE = 'com.apple.product-type.app-extension';
/** The `dstSubfolderSpec` of a bundle's PlugIns directory. */
const PLUGINS_DESTINATION = 13;

const idListSchema = v.array(v.string()).optional(() => []);

/** The fields that the checks read, from objects of every `isa`. */
const projectObjectSchema = v.object({
  isa: v.string(),
  name: v.string().optional(() => ''),
  path: v.string().optional(() => ''),
  sourceTree: v.string().optional(),
  productType: v.string().optional(),
  dstSubfolderSpec: v.number().optional(),
  buildSettings: v.record(v.unknown()).optional((): Record<string, unknown> => ({})),
  mainGroup: v.string().optional(),
  fileRef: v.string().optional(),
  target: v.string().optional(),
  productReference: v.string().optional(),
  buildConfigurationList: v.string().optional(),
  children: idListSchema,
  files: idListSchema,
  targets: idListSchema,
  buildPhases: idListSchema,
  dependencies: idListSchema,
  buildConfigurations: idListSchema,
});

const projectSchema = v.object({
  rootObject: v.string(),
  objects: v.record(projectObjectSchema),
});

type ProjectObject = v.Infer<typeof projectObjectSchema>;
type ObjectsById = Record<string, ProjectObject>;

/** File paths are relative to the repository root. */
export interface XcodeTarget {
  name: string;
  isExtension: boolean;
  productName: string | undefined;
  sourcePaths: string[];
  resourcePaths: string[];
  embeddedProductNames: string[];
  dependencyNames: string[];
  /** Each of these lists the distinct values of a setting across the build configurations. */
  bundleIdentifiers: string[];
  infoPlistPaths: string[];
  entitlementsPaths: string[];
}

interface XcodeProject {
  filePaths: string[];
  targets: XcodeTarget[];
}

export function readXcodeProject(projectRoot: string): XcodeProject {
  const { objects, rootObject } = projectSchema.parse(
    parse(readProjectFile(projectRoot, PBXPROJ_PATH)),
    { mode: 'strip' },
  );
  const project = objects[rootObject];
  const pathsByFile = new Map(resolveFilePaths(objects, [project?.mainGroup], 'ios'));
  return {
    filePaths: [...pathsByFile.values()],
    targets: getObjects(objects, project?.targets ?? []).map(target =>
      describeTarget(objects, target, pathsByFile),
    ),
  };
}

/** Skips a dangling id, which `findProjectReferenceProblems` reports. */
function getObjects(objects: ObjectsById, ids: (string | undefined)[]): ProjectObject[] {
  return ids.flatMap(id => objects[id ?? ''] ?? []);
}

function resolveFilePaths(
  objects: ObjectsById,
  ids: (string | undefined)[],
  directory: string,
): [ProjectObject, string][] {
  return getObjects(objects, ids)
    .filter(object => object.sourceTree === '<group>')
    .flatMap((object): [ProjectObject, string][] => {
      const objectPath = path.posix.join(directory, object.path);
      return object.isa === 'PBXFileReference'
        ? [[object, objectPath]]
        : resolveFilePaths(objects, object.children, objectPath);
    });
}

function describeTarget(
  objects: ObjectsById,
  target: ProjectObject,
  pathsByFile: Map<ProjectObject, string>,
): XcodeTarget {
  const getPhaseFiles = (isMatch: (phase: ProjectObject) => boolean): ProjectObject[] =>
    getObjects(objects, target.buildPhases)
      .filter(isMatch)
      .flatMap(phase => getObjects(objects, phase.files))
      .flatMap(buildFile => getObjects(objects, [buildFile.fileRef]));

  const getPhasePaths = (isa: string): string[] =>
    getPhaseFiles(phase => phase.isa === isa).flatMap(file => pathsByFile.get(file) ?? []);

  const getSettingValues = (settingName: string): string[] => {
    const values = getObjects(objects, [target.buildConfigurationList])
      .flatMap(list => getObjects(objects, list.buildConfigurations))
      .map(({ buildSettings }) => String(buildSettings[settingName] ?? `<unset ${settingName}>`));
    return [...new Set(values)];
  };

  return {
    name: target.name,
    isExtension: target.productType === EXTENSION_PRODUCT_TYPE,
    productName: getObjects(objects, [target.productReference])[0]?.path,
    sourcePaths: getPhasePaths('PBXSourcesBuildPhase'),
    resourcePaths: getPhasePaths('PBXResourcesBuildPhase'),
    embeddedProductNames: getPhaseFiles(
      phase => phase.dstSubfolderSpec === PLUGINS_DESTINATION,
    ).map(product => product.path),
    dependencyNames: getObjects(objects, target.dependencies)
      .flatMap(dependency => getObjects(objects, [dependency.target]))
      .map(dependencyTarget => dependencyTarget.name),
    bundleIdentifiers: getSettingValues('PRODUCT_BUNDLE_IDENTIFIER'),
    infoPlistPaths: getSettingValues('INFOPLIST_FILE').map(value => `ios/${value}`),
    entitlementsPaths: getSettingValues('CODE_SIGN_ENTITLEMENTS').map(value => `ios/${value}`),
  };
}
