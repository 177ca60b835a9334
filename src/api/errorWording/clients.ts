export const clientsWording: Record<string, string> = {};
