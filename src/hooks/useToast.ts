import { createContext } from 'react';

import { useRequiredContext } from '~/services/context';
import type { Action } from '~/views/components/types';

export interface Toast {
  message: string;
  action?: Action;
  /** Shown before `action`. */
  secondaryAction?: Action;
}

export const ToastContext = createContext<((toast: Toast) => void) | null>(
  null,
);

/** Returns `showToast`, which replaces any toast on screen. */
export const useToast = () => useRequiredContext(ToastContext);
