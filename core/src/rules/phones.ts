import {
  type CountryCode,
  getCountries,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import mobileExamples from 'libphonenumber-js/mobile/examples';

export const PHONE_PROBLEM =
  'Check the phone number. For another country, start with + and its code.';

export function isCountry(code: string): code is CountryCode {
  return isSupportedCountry(code);
}

export function countryCodes(): string[] {
  return getCountries();
}

function parsePhone(typed: string, country: string): PhoneNumber | undefined {
  const text = typed.replace(/\p{Cf}/gu, '').normalize('NFKC');
  const phone = parsePhoneNumberFromString(text, isCountry(country) ? country : undefined);
  return phone?.isPossible() ? phone : undefined;
}

/** E.164, or null. "Possible" is enough: number plans change faster than their tables. */
export function normalisePhone(typed: string, country: string): string | null {
  return parsePhone(typed, country)?.number ?? null;
}

/** As `normalisePhone`. A `short` number is in no known range, and shorter than a mobile's. */
export function checkPhone(
  typed: string,
  country: string,
): { number: string; short: boolean } | null {
  const phone = parsePhone(typed, country);
  if (!phone) return null;
  const isShorter = phone
    .getPossibleCountries()
    .some((each) => phone.nationalNumber.length < mobileExamples[each].length);
  return { number: phone.number, short: isShorter && !phone.isValid() };
}

/** False too where the country's numbers do not tell. */
export function isLandline(stored: string): boolean {
  return parsePhoneNumberFromString(stored)?.getType() === 'FIXED_LINE';
}

/**
 * An E.164 number as people write it, without the code of the studio's own country. It always
 * reads back as the same number. Any other text, such as an email address, is left as it is.
 */
export function formatPhone(stored: string, country: string): string {
  const phone = parsePhoneNumberFromString(stored, { extract: false });
  if (phone?.number !== stored) return stored;
  const national = phone.formatNational();
  return normalisePhone(national, country) === stored ? national : phone.formatInternational();
}
