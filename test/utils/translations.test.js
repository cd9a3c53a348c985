import i18n from '@translations/i18n';

const listTexts = node =>
  typeof node === 'string' ? [node] : Object.values(node).flatMap(listTexts);

// The app knows that records are in date, which is not the same as equipment being safe.
test('no text says "safe" or "ready to use"', () => {
  const texts = listTexts(i18n.getResourceBundle('en', 'translation'));

  expect(texts.filter(text => /\bsafe\b|ready to use/i.test(text))).toEqual([]);
});
