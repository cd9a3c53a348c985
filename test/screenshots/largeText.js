/** Simulates a phone's largest text size, which react-native-web does not support. */
const {CONTROLS_STORAGE_KEY} = require('../e2e/support/app');

const FONT_SCALE = 2;

/** Returns the Playwright `storageState` with which the preview at `origin` reports `FONT_SCALE`. */
const buildLargeTextState = origin => ({
  cookies: [],
  origins: [
    {
      origin,
      localStorage: [
        {
          name: CONTROLS_STORAGE_KEY,
          value: JSON.stringify({fontScale: FONT_SCALE}),
        },
      ],
    },
  ],
});

/** Scales each text that is not yet scaled, within its `allowFontScaling` and `maxFontSizeMultiplier`. */
const scaleText = page =>
  page.evaluate(fontScale => {
    // The two props do not reach the DOM, so they are read from the element's React ancestors.
    const getTextScale = element => {
      const fiberKey = Object.keys(element).find(key =>
        key.startsWith('__reactFiber'),
      );
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const {allowFontScaling, maxFontSizeMultiplier} =
          fiber.memoizedProps ?? {};
        if (allowFontScaling === false) {
          return 1;
        }
        if (maxFontSizeMultiplier) {
          return Math.min(fontScale, maxFontSizeMultiplier);
        }
      }
      return fontScale;
    };

    const elements = document.querySelectorAll(
      ':is([dir=auto], [dir=auto] > span, input, textarea):not([data-scaled])',
    );
    // Children come first, because a nested text inherits its parent's scaled size.
    for (const element of [...elements].reverse()) {
      const {fontSize, lineHeight} = window.getComputedStyle(element);
      const textScale = getTextScale(element);
      element.dataset.scaled = '';
      element.style.fontSize = `${textScale * parseFloat(fontSize)}px`;
      element.style.lineHeight = `${textScale * parseFloat(lineHeight)}px`;
    }
  }, FONT_SCALE);

module.exports = {buildLargeTextState, scaleText};
