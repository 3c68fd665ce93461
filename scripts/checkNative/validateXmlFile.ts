import { XMLValidator } from 'fast-xml-parser';
import { readProjectFile } from './projectFiles';

/** Returns the first syntax error with its line, or null for well-formed XML. */
export function validateXmlFile(projectRoot: string, filePath: string): string | null {
  const validation = XMLValidator.validate(readProjectFile(projectRoot, filePath));
  return validation === true ? null : `${filePath}:${validation.err.line}: ${validation.err.msg}`;
}
