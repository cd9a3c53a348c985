import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import ActionButton from '@components/Buttons/ActionButton';
import IconButton from '@components/Buttons/IconButton';
import MoreActionsButton from '@components/Buttons/MoreActionsButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import UnderlineTabs from '@components/Tabs/UnderlineTabs';
import {ROUTES} from '@constants/routeNames';
import {useSheet} from '@utils/Hooks/useSheet';
import CertificateExpiries from './CertificateExpiries';
import QualificationExpiries from './QualificationExpiries';

const ROUTES_BY_ENTITY = {
  certificate: {
    form: ROUTES.CERTIFICATE_FORM,
    main: ROUTES.EXAMINER_VISIT,
    types: ROUTES.CERTIFICATE_TYPES,
  },
  qualification: {
    main: ROUTES.QUALIFICATION_FORM,
    types: ROUTES.QUALIFICATION_TYPES,
  },
};
const ENTITIES = Object.keys(ROUTES_BY_ENTITY);

/** What has expired or is due. The route parameter `entity` selects the tab. */
const Expiries = ({route, navigation}) => {
  const {t} = useTranslation();
  const {entity = 'certificate'} = route.params ?? {};
  const [siteId, setSiteId] = useState(null);
  const menuSheet = useSheet();
  const routes = ROUTES_BY_ENTITY[entity];

  const actions = (
    <>
      {routes.form && (
        <IconButton
          icon="plus"
          size={28}
          color="link"
          label={t('expiries.certificate.add')}
          onPress={() => navigation.navigate(routes.form)}
        />
      )}
      <MoreActionsButton onPress={menuSheet.openSheet} />
    </>
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={t('routes.Expiries')} actions={actions}>
          <UnderlineTabs
            tabs={ENTITIES.map(value => ({
              value,
              label: t(`expiries.${value}.tab`),
            }))}
            value={entity}
            onChange={value => navigation.setParams({entity: value})}
          />
        </ScreenHeader>
      }
      footer={
        <ActionButton
          label={t(`expiries.${entity}.mainAction`)}
          onPress={() => navigation.navigate(routes.main)}
        />
      }>
      {entity === 'certificate' ? (
        <CertificateExpiries
          key={siteId}
          siteId={siteId}
          onSiteChange={setSiteId}
        />
      ) : (
        <QualificationExpiries />
      )}
      <MenuSheet
        {...menuSheet.props}
        title={t('routes.Expiries')}
        actions={ENTITIES.map(value => ({
          icon: 'format-list-bulleted-type',
          label: t(`expiries.${value}.types`),
          onPress: () => navigation.navigate(ROUTES_BY_ENTITY[value].types),
        }))}
      />
    </ScreenLayout>
  );
};

export default Expiries;
