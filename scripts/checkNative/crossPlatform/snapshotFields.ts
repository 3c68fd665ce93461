import { KOTLIN_DIRECTORY } from '../android/androidPaths';
import { findCaptures } from '../findCaptures';
import { readProjectFile, readProjectFiles } from '../projectFiles';
import { compareValues } from './compareValues';

const SNAPSHOT_TYPES_PATH = 'src/domain/widget/widgetSnapshot.ts';
const TYPE_NAMES = ['WidgetSnapshot', 'WidgetHold'];

/** Compares the name, type and nullability of each field. */
export function findSnapshotFieldProblems(projectRoot: string): string[] {
  const typeScript = readProjectFile(projectRoot, SNAPSHOT_TYPES_PATH);
  const kotlin = readProjectFiles(projectRoot, KOTLIN_DIRECTORY, ['.kt']).join('\n');
  const swift = readProjectFiles(projectRoot, 'ios', ['.swift']).join('\n');

  return TYPE_NAMES.flatMap(typeName => {
    const expectedFields = listFields(
      typeScript,
      `interface ${typeName} (.*?)\\n}`,
      /^ +(\w+\??: .+);/gm,
    );
    const kotlinFields = listFields(
      kotlin,
      `data class ${typeName}\\((.*?)\\)`,
      /val (\w+: [\w<>?]+)/g,
    );
    const swiftFields = listFields(swift, `struct ${typeName}\\b(.*?)\\n}`, /let (\w+: \S+)/g);
    return [
      ...compareValues(`Kotlin ${typeName}`, expectedFields, kotlinFields.map(convertToTypeScript)),
      ...compareValues(`Swift ${typeName}`, expectedFields, swiftFields.map(convertToTypeScript)),
    ];
  });
}

function listFields(source: string, bodyPattern: string, fieldPattern: RegExp): string[] {
  return findCaptures(source, new RegExp(bodyPattern, 'gs')).flatMap(body =>
    findCaptures(body, fieldPattern),
  );
}

function convertToTypeScript(nativeField: string): string {
  return nativeField
    .replace(/\b(?:Int|Int64|Long|Double)\b/, 'number')
    .replace(/\bBool(?:ean)?\b/, 'boolean')
    .replace(/\bString\b/, 'string')
    .replace(/(?:List<|\[)(\w+)[>\]]/, '$1[]')
    .replace(/\?$/, ' | null');
}
