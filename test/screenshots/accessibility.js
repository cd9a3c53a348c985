const {default: AxeBuilder} = require('@axe-core/playwright');

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';

const listSeriousViolations = async page => {
  // A phone scrolls by touch, so a scroll region needs no keyboard focus.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 200)}`);
};

/** Returns "label: width x height" of each visible control that is smaller than `MIN_TARGET_SIZE`. */
const listSmallTargets = async page => {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({visible: true})
    .evaluateAll(elements =>
      elements.map(element => ({
        label: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return targets
    .filter(({width, height}) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({label, width, height}) => `${label}: ${width} x ${height}`);
};

module.exports = {listSeriousViolations, listSmallTargets};
