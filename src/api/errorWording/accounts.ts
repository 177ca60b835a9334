export const accountsWording: Record<string, string> = {};
