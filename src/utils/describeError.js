import i18n from '@translations/i18n';

/** Returns the users' wording of an error's `code`. The server's technical message is never shown. */
export const describeError = error =>
  i18n.t([`errors.${error?.code}`, 'errors.unknown']);
