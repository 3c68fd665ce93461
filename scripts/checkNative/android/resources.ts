import path from 'node:path';

import { findCaptures } from '../findCaptures';
import { listProjectFiles, readProjectFile } from '../projectFiles';
import { MAIN_SOURCE_DIRECTORY, RESOURCE_DIRECTORY } from './androidPaths';

// Each pattern captures a resource type and a name. Platform resources do not match.
const VALUE_DEFINITION_PATTERN = /<(\w+)\s+name="([\w.]+)"/g;
const XML_REFERENCE_PATTERN = /[">]@(\w+)\/([\w.]+)/g;
const KOTLIN_REFERENCE_PATTERN = /(?<![\w.])R\.(\w+)\.(\w+)/g;

export function findResourceProblems(projectRoot: string): string[] {
  const definedResources = new Set(
    listProjectFiles(projectRoot, RESOURCE_DIRECTORY, ['.xml', '.png', '.webp']).flatMap(filePath =>
      listDefinedResources(projectRoot, filePath),
    ),
  );
  return listProjectFiles(projectRoot, MAIN_SOURCE_DIRECTORY, ['.xml', '.kt']).flatMap(filePath => {
    const pattern = filePath.endsWith('.kt') ? KOTLIN_REFERENCE_PATTERN : XML_REFERENCE_PATTERN;
    return matchResources(readProjectFile(projectRoot, filePath), pattern)
      .filter(resource => !definedResources.has(resource))
      .map(resource => `${filePath}: resource ${resource} has no default definition`);
  });
}

function listDefinedResources(projectRoot: string, filePath: string): string[] {
  const { dir: directory, name, ext: extension } = path.parse(filePath);
  const [type, ...qualifiers] = path.basename(directory).split('-');
  // Android falls back between densities, but not from the default to a qualifier such as night.
  if (!qualifiers.every(qualifier => qualifier.endsWith('dpi'))) {
    return [];
  }
  const xml = extension === '.xml' ? readProjectFile(projectRoot, filePath) : '';
  return type === 'values'
    ? matchResources(xml, VALUE_DEFINITION_PATTERN)
    : [`${type}/${name}`, ...findCaptures(xml, /"@\+(id\/\w+)"/g)];
}

/** The R class spells the dots of a name as underscores. */
function matchResources(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, type, name]) =>
    `${type}/${name}`.replaceAll('.', '_'),
  );
}
