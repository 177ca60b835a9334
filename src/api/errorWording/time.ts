export const timeWording: Record<string, string> = {};
