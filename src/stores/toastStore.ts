import { create } from 'zustand';

import { translateError } from '../i18n/translateError';

export interface Toast {
  id: number;
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let lastToastId = 0;

export function showToast(message: string, action?: Toast['action']): void {
  lastToastId += 1;
  useToastStore.setState({ toast: { id: lastToastId, message, action } });
}

export function showErrorToast(error: unknown): void {
  showToast(translateError(error));
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
