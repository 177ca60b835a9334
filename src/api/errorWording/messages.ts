export const messagesWording: Record<string, string> = {};
