export const jobsWording: Record<string, string> = {};
