import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

export interface TranslationCall {
  /** null: the key is not a string literal. */
  key: string | null;
  /** The call passes `count`, so i18next looks up the key with a plural suffix. */
  isPlural: boolean;
  /** File name and line number. */
  location: string;
}

/** Matches `t(…)` and `anything.t(…)`. */
function isTranslationCall(node: ts.Node): node is ts.CallExpression {
  if (!ts.isCallExpression(node)) return false;

  const callee = ts.isPropertyAccessExpression(node.expression)
    ? node.expression.name
    : node.expression;
  return ts.isIdentifier(callee) && callee.text === 't';
}

function hasCountOption(options: ts.Expression | undefined): boolean {
  return (
    options !== undefined &&
    ts.isObjectLiteralExpression(options) &&
    options.properties.some(
      ({ name }) => name && ts.isIdentifier(name) && name.text === 'count',
    )
  );
}

export function findTranslationCalls(
  fileName: string,
  sourceText: string,
): TranslationCall[] {
  const file = ts.createSourceFile(
    fileName,
    sourceText,
    ts.ScriptTarget.Latest,
  );
  const calls: TranslationCall[] = [];

  const visitNode = (node: ts.Node) => {
    if (isTranslationCall(node)) {
      const [key, options] = node.arguments;
      const { line } = file.getLineAndCharacterOfPosition(node.getStart(file));
      calls.push({
        key: key && ts.isStringLiteralLike(key) ? key.text : null,
        isPlural: hasCountOption(options),
        location: `${fileName}:${line + 1}`,
      });
    }
    ts.forEachChild(node, visitNode);
  };
  visitNode(file);
  return calls;
}

export function readTranslationCalls(directory: string): TranslationCall[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(fileName => /\.tsx?$/.test(fileName))
    .flatMap(fileName =>
      findTranslationCalls(
        fileName,
        readFileSync(path.join(directory, fileName), 'utf8'),
      ),
    );
}

/** Returns the keys that the locale file of `language` needs: a plural has one per CLDR category. */
export function listLocaleKeys(
  calls: TranslationCall[],
  language: string,
): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = calls.flatMap(({ key, isPlural }) => {
    if (key === null) return [];
    return isPlural
      ? pluralCategories.map(category => `${key}_${category}`)
      : [key];
  });
  return [...new Set(keys)];
}
