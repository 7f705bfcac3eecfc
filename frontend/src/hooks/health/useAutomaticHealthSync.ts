// STARTER
export function useAutomaticHealthSync(): void {}
