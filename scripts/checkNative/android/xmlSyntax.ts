import { XMLValidator } from 'fast-xml-parser';

import { listProjectFiles, readProjectFile } from '../projectFiles';
import { MAIN_SOURCE_DIRECTORY } from './androidPaths';

export function findXmlSyntaxProblems(projectRoot: string): string[] {
  return listProjectFiles(projectRoot, MAIN_SOURCE_DIRECTORY, ['.xml']).flatMap(filePath => {
    const validation = XMLValidator.validate(readProjectFile(projectRoot, filePath));
    return validation === true ? [] : [`${filePath}:${validation.err.line}: ${validation.err.msg}`];
  });
}
