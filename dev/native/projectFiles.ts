import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {DOMParser} from '@xmldom/xmldom';

export const readText = (path: string): string => readFileSync(path, 'utf8');

/** The paths under `directory`, at any depth, that match `pattern`. */
export const findPaths = (directory: string, pattern: RegExp): string[] =>
  readdirSync(directory, {encoding: 'utf8', recursive: true})
    .map(path => join(directory, path))
    .filter(path => pattern.test(path));

/** The first capture group of each match of `pattern` in the file at `path`. */
export const findMatches = (path: string, pattern: RegExp): string[] =>
  [...readText(path).matchAll(pattern)].flatMap(match => match[1] ?? []);

/** The elements named `tagName` in the XML file at `path`. Throws when the file is malformed. */
export const findElements = (path: string, tagName: string): Element[] => {
  const parser = new DOMParser({
    errorHandler(_level, message) {
      throw new Error(`${path} is malformed: ${message}`);
    },
  });
  const document = parser.parseFromString(readText(path), 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
};

export const runReactNativeCli = (...args: string[]): string =>
  execFileSync('node_modules/.bin/react-native', args, {encoding: 'utf8'});
