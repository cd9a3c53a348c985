export const GENERIC_CATEGORY_ICON = 'toolbox-outline';

/** The icons that a category can have. `categoryIcons.<name>` translates each. */
export const CATEGORY_ICONS = [
  GENERIC_CATEGORY_ICON,
  'forklift',
  'tractor-variant',
  'excavator',
  'dump-truck',
  'crane',
  'van-utility',
  'truck-trailer',
  'dolly',
  'ladder',
  'fence',
  'carabiner',
  'hook',
  'tools',
  'saw-blade',
  'power-plug',
  'engine',
  'gas-cylinder',
  'gauge',
  'ruler-square',
  'fire-extinguisher',
  'medical-bag',
  'hard-hat',
  'laptop',
];
