import fs from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const DEFAULT_NAMESPACE = 'common';

function listDescendants(node) {
  const nodes = [node];
  node.forEachChild((child) => void nodes.push(...listDescendants(child)));
  return nodes;
}

/** Returns the strings that `node` can evaluate to, with `*` for a template's substitution. */
function listStrings(node) {
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (ts.isTemplateExpression(node)) {
    return [[node.head.text, ...node.templateSpans.map((span) => span.literal.text)].join('*')];
  }
  if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse].flatMap(listStrings);
  return ts.isArrayLiteralExpression(node) ? node.elements.flatMap(listStrings) : [];
}

function listFirstArguments(nodes, calleePattern) {
  return nodes
    .filter((node) => ts.isCallExpression(node) && calleePattern.test(node.expression.getText()))
    .flatMap((call) => call.arguments.slice(0, 1));
}

function analyzeFile(file) {
  const source = fs.readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8');
  const nodes = listDescendants(ts.createSourceFile(file, source, ts.ScriptTarget.Latest, true));
  const namespaces = listFirstArguments(nodes, /^useTranslation$/).map(
    (argument) => listStrings(argument)[0],
  );
  const qualifyKey = (key) =>
    key.includes(':')
      ? [key]
      : (namespaces.length > 0 ? namespaces : [DEFAULT_NAMESPACE]).map((name) => `${name}:${key}`);

  return {
    // Each entry lists the namespaces' candidates for one key.
    translatedKeys: listFirstArguments(nodes, /^(i18n\.)?t$/)
      .flatMap(listStrings)
      .map(qualifyKey),
    // A template without a letter, such as `${a}:${b}`, would match every key.
    mentionedKeys: nodes
      .flatMap(listStrings)
      .filter((text) => /[a-z]/.test(text))
      .flatMap(qualifyKey),
  };
}

/**
 * Reads `src/` for translation keys, as `namespace:key` patterns. `translatedKeys` are arguments of
 * `t`. `mentionedKeys` are all strings, because a key can also reach `t` through a variable.
 */
export function readTranslationUsage() {
  const files = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map(analyzeFile);
  return {
    translatedKeys: files.flatMap((file) => file.translatedKeys),
    mentionedKeys: [...new Set(files.flatMap((file) => file.mentionedKeys))],
  };
}

/** Matches the keys that `pattern` names, with any plural or context suffix. */
export function compileKeyPattern(pattern) {
  const escapedParts = pattern.split('*').map((part) => part.replace(/\W/g, '\\$&'));
  return new RegExp(`^${escapedParts.join('\\w+')}(_\\w+)?$`);
}
