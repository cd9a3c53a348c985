import Icon from '@components/Icons/Icon';

const ICONS_BY_KIND = {
  dangerous: {name: 'close-circle', color: 'danger'},
  timed: {name: 'clock-alert-outline', color: 'warning'},
  observation: {name: 'eye-outline', color: 'secondaryText'},
};

export const DEFECT_KINDS = Object.keys(ICONS_BY_KIND);

const DefectIcon = ({kind}) => <Icon size={26} {...ICONS_BY_KIND[kind]} />;

export default DefectIcon;
