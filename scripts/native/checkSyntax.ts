import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import {
  findFiles,
  IOS_SOURCE_DIRECTORY,
  readText,
  runCommand,
} from './support';

/** The parser marks unexpected text as ERROR, and inserts an empty node for a missing token. */
function findErrorNodes(node: SgNode): SgNode[] {
  return node.kind() === 'ERROR' || node.text() === ''
    ? [node]
    : node.children().flatMap(findErrorNodes);
}

/** Parses only: types are not checked. */
export function checkSwiftSyntax(): string[] {
  registerDynamicLanguage({ swift });
  return findFiles(IOS_SOURCE_DIRECTORY, '.swift').flatMap(filePath =>
    findErrorNodes(parse('swift', readText(filePath)).root()).map(
      node => `${filePath}:${node.range().start.line + 1}: syntax error`,
    ),
  );
}

export function checkKotlinSyntax(): string[] {
  runCommand('ktlint', ['--relative', 'android/app/src/**/*.kt']);
  return [];
}
