import {create} from 'zustand';

interface Toast {
  kind: 'success' | 'error';
  message: string;
}

export const useCurrentToast = create<{toast: Toast | null}>(() => ({toast: null}));

export function showToast(kind: Toast['kind'], message: string): void {
  useCurrentToast.setState({toast: {kind, message}});
}

export function dismissToast(): void {
  useCurrentToast.setState({toast: null});
}
