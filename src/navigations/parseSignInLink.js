// Only ASCII escapes match, so decoding cannot throw.
const SIGN_IN_LINK_PATTERN =
  /^kitproof:\/\/sign-in\?email=((?:[\w.~-]|%[2-7][\dA-F]){1,254})$/;

/** Returns the email address in the link that the server's password page opens, or null. */
export const parseSignInLink = url => {
  const match = url?.match(SIGN_IN_LINK_PATTERN);
  return match ? decodeURIComponent(match[1]) : null;
};
