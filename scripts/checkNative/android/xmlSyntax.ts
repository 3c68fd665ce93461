import { listProjectFiles } from '../projectFiles';
import { validateXmlFile } from '../validateXmlFile';
import { MAIN_SOURCE_DIRECTORY } from './androidPaths';

export function findXmlSyntaxProblems(projectRoot: string): string[] {
  return listProjectFiles(projectRoot, MAIN_SOURCE_DIRECTORY, ['.xml']).flatMap(
    filePath => validateXmlFile(projectRoot, filePath) ?? [],
  );
}
