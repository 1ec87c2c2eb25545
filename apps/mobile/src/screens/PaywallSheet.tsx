export function PaywallSheet(): null {
  return null;
}
