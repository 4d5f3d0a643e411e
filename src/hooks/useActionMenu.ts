import { createContext } from 'react';

import { useRequiredContext } from '~/services/context';
import type { IconName } from '~/views/components/Icon';
import type { Action } from '~/views/components/types';

export interface MenuAction extends Action {
  icon: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export interface Menu {
  title?: string;
  message?: string;
  actions: MenuAction[];
}

export const ActionMenuContext = createContext<((menu: Menu) => void) | null>(
  null,
);

/** Returns `showMenu`, which opens an action sheet with a Cancel row, for a choice or a confirmation. */
export const useActionMenu = () => useRequiredContext(ActionMenuContext);
