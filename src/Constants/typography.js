import {scaleFontSize} from './sizing';

/** PostScript names. Each weight is its own family, so styles never set `fontWeight`. */
export const FONT_FAMILIES = {
  heading: 'Poppins-SemiBold',
  label: 'Poppins-Medium',
  body: 'Nunito-Regular',
  bodyBold: 'Nunito-Bold',
};

/** The largest multiple of its size that text reaches with the device's text size setting. */
export const MAX_FONT_SCALE = 2;
/** The limit for the header and the bars under it, where larger text would leave too little room for the content. */
export const MAX_HEADER_FONT_SCALE = 1.5;

const defineVariant = (fontFamily, size, color = 'text') => {
  const fontSize = scaleFontSize(size);
  return {
    style: {fontFamily, fontSize, lineHeight: Math.round(fontSize * 1.45)},
    color,
  };
};

export const TEXT_VARIANTS = {
  display: defineVariant(FONT_FAMILIES.heading, 24),
  title: defineVariant(FONT_FAMILIES.heading, 20),
  section: defineVariant(FONT_FAMILIES.heading, 17),
  button: defineVariant(FONT_FAMILIES.heading, 16),
  cardTitle: defineVariant(FONT_FAMILIES.heading, 15),
  link: defineVariant(FONT_FAMILIES.heading, 14, 'link'),
  label: defineVariant(FONT_FAMILIES.label, 14),
  badge: defineVariant(FONT_FAMILIES.label, 12),
  body: defineVariant(FONT_FAMILIES.body, 16),
  secondary: defineVariant(FONT_FAMILIES.body, 14, 'secondaryText'),
  emphasis: defineVariant(FONT_FAMILIES.bodyBold, 14),
};
