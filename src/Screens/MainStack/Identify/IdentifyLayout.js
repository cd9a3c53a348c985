import HeaderLink from '@components/Header/HeaderLink';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';

/** @param {{label: string, onPress(): void}} [props.headerAction] */
const IdentifyLayout = ({title, headerAction, ...layoutProps}) => (
  <ScreenLayout
    header={
      <ScreenHeader
        leading="close"
        title={title}
        actions={headerAction && <HeaderLink {...headerAction} />}
      />
    }
    {...layoutProps}
  />
);

export default IdentifyLayout;
