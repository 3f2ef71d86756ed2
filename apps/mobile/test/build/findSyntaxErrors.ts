import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks unexpected text as `ERROR`, and inserts an empty node for a missing token. */
function findErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findErrorNodes);
}

/** Checks the syntax only: a misspelled name or a wrong type needs the platform's compiler. */
export function findSyntaxErrors(language: 'kotlin' | 'swift', source: string): string[] {
  return findErrorNodes(parse(language, source).root()).map(
    (node) => `line ${node.range().start.line + 1}: ${node.text() || `missing ${node.kind()}`}`,
  );
}
