const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;

function hasBarcodeCheckDigit(digits: string): boolean {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, place) => total + Number(digit) * (place % 2 === 0 ? 1 : 3), 0);
  return sum % 10 === 0;
}

/**
 * The form in which two tags are compared. Case and unseen spaces do not count, and leading zeros
 * do, except that iOS reads a UPC-A label as the EAN-13 that has a zero before it.
 */
export function tagKey(tag: string): string {
  const key = tag.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize('NFC').toUpperCase();
  return /^0\d{12}$/.test(key) && hasBarcodeCheckDigit(key) ? key.slice(1) : key;
}
