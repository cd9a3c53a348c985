import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import ChoiceButtons from '@components/Forms/ChoiceButtons';
import FormSection from '@components/Forms/FormSection';
import {useToast} from '@providers/ToastProvider';
import {savePreferences} from '@redux/Slices/preferencesSlice';

const APPEARANCES = ['system', 'light', 'dark'];

const AppearanceCard = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {showError} = useToast();
  const currentAppearance = useSelector(state => state.preferences.appearance);

  return (
    <FormSection title={t('settings.appearance')}>
      <ChoiceButtons
        groupLabel={t('settings.appearance')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`settings.appearances.${value}`),
        }))}
        value={currentAppearance}
        onChange={appearance =>
          dispatch(savePreferences({appearance})).catch(showError)
        }
      />
    </FormSection>
  );
};

export default AppearanceCard;
