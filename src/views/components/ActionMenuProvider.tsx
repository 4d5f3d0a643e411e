import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionMenuContext, type Menu } from '~/hooks/useActionMenu';

import { ActionSheet } from './ActionSheet';

export const ActionMenuProvider = ({ children }: { children: ReactNode }) => {
  const [menu, setMenu] = useState<Menu | null>(null);
  const closeMenu = useCallback(() => setMenu(null), []);
  const showMenu = useCallback((nextMenu: Menu) => {
    Keyboard.dismiss();
    setMenu(nextMenu);
  }, []);

  return (
    <ActionMenuContext value={showMenu}>
      {/* On Android a change of aria-hidden toggles view flattening, which would recreate the native screens and the map. */}
      <View collapsable={false} aria-hidden={menu !== null} style={styles.app}>
        {children}
      </View>
      {menu && <ActionSheet {...menu} onClose={closeMenu} />}
    </ActionMenuContext>
  );
};

const styles = StyleSheet.create({
  app: { flex: 1 },
});
