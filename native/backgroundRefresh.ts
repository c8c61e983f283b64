// SCAFFOLD
export function registerBackgroundRefresh(
  _refresh: () => Promise<void>,
): void {}
