export function useNotificationOpening(): void {}
