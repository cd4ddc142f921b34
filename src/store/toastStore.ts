import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  kind: 'success' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: Toast | null;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>(() => ({ toast: null }));
}
