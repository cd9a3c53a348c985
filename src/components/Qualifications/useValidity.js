import {useTranslation} from 'react-i18next';
import {EXPIRED_DAY_COUNT, findExpiryWindow} from '@domain/expiryWindows';
import {useSiteDate} from '@utils/Hooks/useSiteDate';
import {formatPeriodDate} from '@utils/periods';

export const QUALIFICATION_ICON = 'card-account-details';

const COLORS_BY_STATE = {
  expired: {iconColor: 'danger', textColor: 'danger'},
  due: {iconColor: 'warning'},
  valid: {iconColor: 'success'},
  unlimited: {iconColor: 'success'},
};
const STATES_BY_WINDOW = {[EXPIRED_DAY_COUNT]: 'expired', 30: 'due'};

/** Returns the `{text, iconColor, textColor}` that describe the expiry of a qualification. */
export const useValidity = ({expiresOn}) => {
  const {t} = useTranslation();
  const expiryWindow = findExpiryWindow(expiresOn, useSiteDate());
  const state = expiresOn
    ? (STATES_BY_WINDOW[expiryWindow] ?? 'valid')
    : 'unlimited';
  return {
    ...COLORS_BY_STATE[state],
    text: t(`qualifications.validity.${state}`, {
      date: expiresOn && formatPeriodDate(expiresOn),
    }),
  };
};
