import fs from 'node:fs';
import path from 'node:path';
import i18n from '@translations/i18n';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const LITERAL_KEY_PATTERN = /(?<=\bt\(\s*')[\w.]+(?=')/g;

const listLiteralKeys = fileName =>
  fs
    .readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8')
    .match(LITERAL_KEY_PATTERN) ?? [];

test('every literal key in the source has a translation', () => {
  const keys = fs
    .readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(fileName => fileName.endsWith('.js'))
    .flatMap(listLiteralKeys);

  expect(keys).toContain('common.done');
  // `count` also finds a key that has only plural forms.
  expect(keys.filter(key => !i18n.exists(key, {count: 2}))).toEqual([]);
});

const listTexts = node =>
  typeof node === 'string' ? [node] : Object.values(node).flatMap(listTexts);

// The app knows that records are in date, which is not the same as equipment being safe.
// "Safe working load" is the name of a rating on the equipment's plate.
test('no text says "safe" or "ready to use"', () => {
  const texts = listTexts(i18n.getResourceBundle('en', 'translation'));

  expect(
    texts.filter(text => /\bsafe\b(?! working load)|ready to use/i.test(text)),
  ).toEqual([]);
});
