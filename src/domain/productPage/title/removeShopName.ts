export interface Shop {
  hostname: string;
  siteName?: string | null;
}

/** The capture group keeps the separators in the result of `split`, at the odd indexes. */
const SEGMENT_SEPARATOR = /( [-–—·•»] | ?[|｜] ?| ?::? )/;
const LAST_BAR_SEGMENT = / \| [^|\d]{1,40}$/;
const GENERIC_WORDS =
  /\b(?:www|the|^buy|at|official|online|web|site|shop|store|com|co|net|usa|[a-z]{2}$)\b/g;

function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(GENERIC_WORDS, '')
    .replace(/[\u0300-\u036f]|[\s!-/:-@®™’]/g, '');
}

export function isShopName(segment: string, { hostname, siteName }: Shop): boolean {
  const name = normalizeName(segment);
  const shopNames = [...hostname.split('.'), hostname, siteName ?? ''];
  return name !== '' && shopNames.some(shopName => normalizeName(shopName) === name);
}

/** Removes the shop's name from a title, with the slogan or department that follows it. */
export function removeShopName(title: string, shop: Shop): string {
  const parts = title.split(SEGMENT_SEPARATOR);
  const suffixIndex = parts.findIndex((part, index) => index > 0 && isShopName(part, shop));
  const remainingParts = suffixIndex === -1 ? parts : parts.slice(0, suffixIndex - 1);
  if (remainingParts.length === 1 || !isShopName(remainingParts[0] ?? '', shop)) {
    return remainingParts.join('');
  }
  const departmentIndex = remainingParts.lastIndexOf(' : ');
  return remainingParts.slice(2, departmentIndex > 1 ? departmentIndex : undefined).join('');
}

/** A page title, unlike a product name, ends after a bar with the shop's name or slogan. */
export function removeShopSuffix(pageTitle: string, shop: Shop): string {
  const title = removeShopName(pageTitle, shop);
  return title === pageTitle ? title.replace(LAST_BAR_SEGMENT, '') : title;
}
