import Icon from '@components/Icons/Icon';

const ICON_NAMES = {
  true: 'checkbox-marked',
  false: 'checkbox-blank-outline',
  mixed: 'minus-box',
};

/** `checked` is true, false or 'mixed', as for `aria-checked`. */
const CheckboxIcon = ({checked}) => (
  <Icon name={ICON_NAMES[checked]} color={checked ? 'link' : 'secondaryText'} />
);

export default CheckboxIcon;
