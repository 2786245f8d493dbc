/** The indexes of the columns that hold each field. */
export interface ContactColumns {
  fullName: number[];
  /** First, middle and last name, in that order. */
  nameParts: number[];
  /** Mobile numbers first. */
  phone: number[];
  notes: number[];
}

/** Matched against a header's letters in lower case. They cover address books and booking tools. */
const HEADER_PATTERNS = {
  fullName: /^(client|customer|contact|(client|customer|contact)?(full|display)?names?)$/,
  firstName: /^(client|customer|contact)?(first|firstname|givenname|forename)$/,
  middleName: /^(middle|additional)name$/,
  lastName: /^(client|customer|contact)?(last|lastname|familyname|surname)$/,
  mobilePhone: /^(client|customer|contact)?(mobile|cell)(phone)?(number|no)?$/,
  otherPhone:
    /^((client|customer|contact|primary|main|home|work|business|other)?(phone|telephone|tel)(number|no|value)?s?|contact(number|no))$/,
  notes: /^(client|customer|contact)?(note|comment|memo|remark)s?$/,
};

export function findContactColumns(headers: string[]): ContactColumns {
  const keys = headers.map((header) =>
    header.normalize('NFKD').toLowerCase().replaceAll(/\P{L}/gu, ''),
  );
  const findIndexes = (field: keyof typeof HEADER_PATTERNS): number[] =>
    keys.flatMap((key, index) => (HEADER_PATTERNS[field].test(key) ? [index] : []));

  const names = findIndexes('fullName');
  const firstNames = findIndexes('firstName');
  const lastNames = findIndexes('lastName');
  // Beside "Surname", a lone "Name" is the first name.
  const isNameFirstName = firstNames.length === 0 && lastNames.length > 0 && keys.includes('name');
  return {
    fullName: isNameFirstName ? [] : names,
    nameParts: [
      ...(isNameFirstName ? [keys.indexOf('name')] : firstNames),
      ...findIndexes('middleName'),
      ...lastNames,
    ],
    phone: [...findIndexes('mobilePhone'), ...findIndexes('otherPhone')],
    notes: findIndexes('notes'),
  };
}

export function hasNameColumn({ fullName, nameParts }: ContactColumns): boolean {
  return fullName.length > 0 || nameParts.length > 0;
}

export function listColumnIndexes({ fullName, nameParts, phone, notes }: ContactColumns): number[] {
  return [...fullName, ...nameParts, ...phone, ...notes];
}
