/** The server applies the same rules in `labels/codes.py` and `recognition/codes.py`. */

// The host is ignored, so that printed labels survive a change of the server's address.
const LABEL_PATTERN =
  /^(?:kitproof:\/\/assets|https?:\/\/\S+\/a)\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?$/;
const UPC_A_AS_EAN_13_PATTERN = /^0\d{12}$/;

/** Removes outer whitespace and control characters, such as the separators of a GS1 code. */
export const normalizeCode = text => text.replace(/\p{Cc}/gu, '').trim();

/** Returns the asset id in a Kitproof label, or undefined if `code` is not one. */
export const parseLabelAssetId = code =>
  code.toLowerCase().match(LABEL_PATTERN)?.[1];

/** Decoders add a leading zero to a UPC-A code, which its printed digits lack. */
export const listCodeVariants = code =>
  UPC_A_AS_EAN_13_PATTERN.test(code) ? [code, code.slice(1)] : [code];
