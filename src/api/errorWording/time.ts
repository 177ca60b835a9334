export const timeWording: Record<string, string> = {
  future_date: 'Choose today or an earlier date.',
  not_entry_author: 'Only the person who logged this time, or an admin, can change it.',
};
