import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/** @param {{message: string, actionLabel?: string, onAction?: () => void}} toast */
export function showToast(toast) {
  useToastStore.setState({ toast });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
