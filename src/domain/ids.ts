import { randomUUID } from 'expo-crypto';

export function createId(): string {
  return randomUUID();
}

export function isId(text: string): boolean {
  return /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(text);
}
