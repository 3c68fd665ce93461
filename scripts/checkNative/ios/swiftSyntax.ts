import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { readProjectFile } from '../projectFiles';
import { listIosFiles } from './iosFiles';

registerDynamicLanguage({ swift });

export function findSwiftSyntaxProblems(projectRoot: string): string[] {
  return listIosFiles(projectRoot, ['.swift']).flatMap(filePath =>
    findInvalidNodes(parse('swift', readProjectFile(projectRoot, filePath)).root()).map(
      node => `${filePath}:${node.range().start.line + 1}: invalid Swift syntax`,
    ),
  );
}

/** The parser marks an unexpected token as ERROR, and inserts a missing one with zero width. */
function findInvalidNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return [node];
  }
  return node.children().flatMap(findInvalidNodes);
}
