/** Only http and https links are stored or opened. */
export function isWebUrl(value: string): boolean {
  return /^https?:\/\/[^\s/]+\S*$/i.test(value);
}
