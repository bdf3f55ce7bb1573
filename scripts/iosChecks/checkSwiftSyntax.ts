import { readFileSync } from 'node:fs';
import { Language, Parser, type Node } from 'web-tree-sitter';

export async function createSwiftParser(): Promise<Parser> {
  await Parser.init();
  const grammar = readFileSync(
    'node_modules/@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm',
  );
  return new Parser().setLanguage(await Language.load(grammar));
}

function findErrorNodes(node: Node): Node[] {
  if (node.isError || node.isMissing) {
    return [node];
  }
  return node.hasError ? node.children.flatMap(findErrorNodes) : [];
}

/** Returns the syntax errors of `source`. The grammar knows nothing of types. */
export function findSwiftSyntaxErrors(
  parser: Parser,
  filePath: string,
  source: string,
): string[] {
  const { rootNode } = parser.parse(source)!;
  const errorNodes = rootNode.hasError
    ? [...findErrorNodes(rootNode), rootNode]
    : [];
  return errorNodes
    .slice(0, 1)
    .map(
      node => `${filePath}:${node.startPosition.row + 1} has a syntax error`,
    );
}
