import {isOutsideBorrower} from '@domain/borrowers';
import i18n from '@translations/i18n';
import {joinDetails} from './text';

/** "Supervisor", or "Outside borrower · Pennine Scaffolding" */
export const describeUserRole = user =>
  joinDetails(
    i18n.t(isOutsideBorrower(user) ? 'borrower.role' : `roles.${user.role}`),
    user.company,
  );
