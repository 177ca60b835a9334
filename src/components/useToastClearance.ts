import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';

export const ToastClearanceContext = createContext<((height: number) => void) | null>(null);

/** Keeps toasts above the bottom `height` points of the screen while it has the focus. */
export function useToastClearance(height: number): void {
  const reportHeight = use(ToastClearanceContext);
  useFocusEffect(useCallback(() => reportHeight?.(height), [height, reportHeight]));
}
