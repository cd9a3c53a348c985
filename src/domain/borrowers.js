/** Outside borrowers: users who borrow equipment but cannot sign in. */
import {v4 as generateUuid} from 'uuid';
import {object} from 'yup';
import {splitSearchWords} from '@utils/searchText';
import {defineOptionalText, defineRequiredText} from '@utils/validation';
import {buildCreateOverlay} from './overlays';

const MAX_PHONE_LENGTH = 40;
// A UK number without its leading 0 or +44.
const SIGNIFICANT_PHONE_DIGIT_COUNT = 10;
const MIN_MATCHED_NAME_LENGTH = 3;

export const USER_DETAILS_SCHEMA = object({
  name: defineRequiredText(),
  company: defineOptionalText(),
  phone: defineOptionalText(MAX_PHONE_LENGTH),
});

/** `user` is undefined if the working set lacks it. */
export const isOutsideBorrower = user => user?.canSignIn === false;

/** @returns {import('@sync/outboxStore').NewOutboxEntry} its `id` becomes the user's */
export const buildBorrowerEntry = ({name, company, phone}) => {
  const id = generateUuid();
  const body = {name, company, phone};
  const user = {
    ...body,
    id,
    email: null,
    role: 'staff',
    teamIds: [],
    active: true,
    canSignIn: false,
  };
  return {
    id,
    kind: 'borrower',
    url: '/borrowers',
    body,
    overlays: [buildCreateOverlay('user', user)],
  };
};

const getPhoneKey = phone =>
  (phone ?? '').replace(/\D/g, '').slice(-SIGNIFICANT_PHONE_DIGIT_COUNT);

const splitName = name =>
  splitSearchWords(name.replace(/['’]/g, '').replace(/[.,-]/g, ' '));

/** True if each typed word starts a stored word, or if both have the same first initial and last word. */
const isSimilarName = (typedName, storedName) => {
  const typedWords = splitName(typedName);
  const storedWords = splitName(storedName);
  if (typedWords.join('').length < MIN_MATCHED_NAME_LENGTH) {
    return false;
  }
  const isPrefix = word => storedWords.some(stored => stored.startsWith(word));
  return (
    typedWords.every(isPrefix) ||
    (typedWords.at(-1) === storedWords.at(-1) &&
      typedWords[0][0] === storedWords[0][0])
  );
};

/** Returns the `users` who may be the person that `details` describes, those with the same phone number first. */
export const findLikelyMatches = (users, details) => {
  const phoneKey = getPhoneKey(details.phone);
  return [
    ...new Set([
      ...users.filter(user => phoneKey && getPhoneKey(user.phone) === phoneKey),
      ...users.filter(user => isSimilarName(details.name, user.storedName)),
    ]),
  ];
};
