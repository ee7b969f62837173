// Parses every tracked Swift file and reports syntax errors. It does not check types.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import Parser from 'tree-sitter';
import swiftGrammar from 'tree-sitter-swift';

/** Returns the innermost node of the first syntax error in `node`. */
function findErrorNode(node: Parser.SyntaxNode): Parser.SyntaxNode {
  const invalidChild = node.children.find((child) => child.hasError);
  return invalidChild ? findErrorNode(invalidChild) : node;
}

const parser = new Parser();
parser.setLanguage(swiftGrammar as Parser.Language);

const filePaths = execFileSync('git', ['ls-files', '*.swift'], { encoding: 'utf8' })
  .trim()
  .split('\n');

for (const filePath of filePaths) {
  const { rootNode } = parser.parse(readFileSync(filePath, 'utf8'));
  if (rootNode.hasError) {
    const { row, column } = findErrorNode(rootNode).startPosition;
    console.error(`${filePath}:${row + 1}:${column + 1}: syntax error`);
    process.exitCode = 1;
  }
}
console.log(`Parsed ${filePaths.length} Swift files.`);
