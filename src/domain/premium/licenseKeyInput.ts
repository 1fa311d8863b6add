/** A key has 143 characters; the rest allows for whitespace from an e-mail. */
export const MAX_LICENSE_KEY_INPUT_LENGTH = 500;

/** Removes letter case, whitespace, dashes of any kind and quotation marks. */
export function normalizeLicenseKey(input: string): string {
  return input.toUpperCase().replace(/[^0-9A-Z]/g, '');
}
