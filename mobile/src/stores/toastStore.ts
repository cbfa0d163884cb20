import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** `toast` is an object, so that repeating a message restarts its timer. */
export const useToastStore = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
