export const planningWording: Record<string, string> = {};
