/** Solid colours of badges, icon circles and buttons. They are the same in both themes. */
const FILLS = {
  primary: {background: '#006EC2', foreground: '#FFFFFF'},
  success: {background: '#0B7A4B', foreground: '#FFFFFF'},
  overdue: {background: '#B54708', foreground: '#FFFFFF'},
  danger: {background: '#C40909', foreground: '#FFFFFF'},
  neutral: {background: '#5E5E5E', foreground: '#FFFFFF'},
  due: {background: '#F5CD47', foreground: '#2E2929'},
  purple: {background: '#6E5DC6', foreground: '#FFFFFF'},
  teal: {background: '#1D7F8C', foreground: '#FFFFFF'},
};

const SHARED_COLORS = {
  primary: '#006EC2',
  chartBar: '#3B82F6',
  scrim: '#00000088',
  photoBackdrop: '#000000',
  onPhoto: '#FFFFFF',
  // A stored signature is printed in reports, so it does not follow the theme.
  signatureInk: '#1D2024',
  signatureBackground: '#FFFFFF',
};

export const THEMES = {
  light: {
    isDark: false,
    fills: FILLS,
    colors: {
      ...SHARED_COLORS,
      page: '#F1F2F3',
      card: '#FFFFFF',
      text: '#2E2929',
      secondaryText: '#5E5E5E',
      border: '#E3E3ED',
      fieldBorder: '#8E8E99',
      placeholder: '#DCE3E9',
      link: '#006EC2',
      tint: '#E6F1FA',
      danger: '#C40909',
      dangerTint: '#FDECEC',
      success: '#0B7A4B',
      successTint: '#E4F6EC',
      warning: '#B54708',
      warningTint: '#FEF5D6',
    },
  },
  dark: {
    isDark: true,
    fills: FILLS,
    colors: {
      ...SHARED_COLORS,
      page: '#040B11',
      card: '#0D1B2A',
      text: '#EBEBF0',
      secondaryText: '#A4A4AD',
      border: '#35383F',
      fieldBorder: '#6B7280',
      placeholder: '#1C2D3F',
      link: '#5DB2F5',
      tint: '#10304D',
      danger: '#FF8A80',
      dangerTint: '#3A1416',
      success: '#5AD9A0',
      successTint: '#0E2E22',
      warning: '#F5CD47',
      warningTint: '#3A2F0B',
    },
  },
};
