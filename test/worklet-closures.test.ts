import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { transformFileSync } from '@babel/core';

// React Compiler moves a callback that captures nothing to module level, named `_temp`. If a worklet
// used that callback, it now calls a plain function from the UI thread, which throws on a phone.
// Jest and the preview run worklets on the JavaScript thread, so only the compiled code shows it.

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const WORKLET_LIBRARY_IMPORT = /from 'react-native-(reanimated|gesture-handler|worklets)'/;
const CLOSURE_VARIABLE_LIST = /\[([\w$,]+)\]=this\.__closure/g;

function listSourceFilesWithWorklets(): string[] {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => path.join(SOURCE_DIRECTORY, fileName))
    .filter((filePath) => WORKLET_LIBRARY_IMPORT.test(readFileSync(filePath, 'utf8')));
}

function listCapturedNames(filePath: string): string[] {
  const caller = { name: 'metro', platform: 'ios', supportsReactCompiler: true };
  const { code } = transformFileSync(filePath, { presets: ['expo/internal/babel-preset'], caller });
  return [...code.matchAll(CLOSURE_VARIABLE_LIST)].flatMap(([, names]) => names.split(','));
}

test('no worklet captures a callback that React Compiler moved out of it', () => {
  const captures = listSourceFilesWithWorklets().flatMap((filePath) =>
    listCapturedNames(filePath).map((name) => ({ filePath, name })),
  );

  expect(captures.length).toBeGreaterThan(0);
  expect(captures.filter(({ name }) => name.startsWith('_temp'))).toEqual([]);
});
