import {
  ActionSheetProvider,
  type ActionSheetProviderRef,
} from '@expo/react-native-action-sheet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  ActionSheetIOS,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';

import { ActionMenuContext, type Menu } from '~/hooks/useActionMenu';

import { useActionSheetOptions } from './useActionSheetOptions';

export const ActionSheetHost = ({ children }: { children: ReactNode }) => {
  const [menu, setMenu] = useState<Menu | null>(null);
  const sheetRef = useRef<ActionSheetProviderRef>(null);
  const { getSystemOptions, getThemedOptions } = useActionSheetOptions();

  const openSheet = useEffectEvent(async (openedMenu: Menu) => {
    const runAction = (index = openedMenu.actions.length) => {
      setMenu(null);
      openedMenu.actions[index]?.onPress();
    };
    Keyboard.dismiss();

    // The themed sheet is a single element to VoiceOver, which then cannot reach its rows.
    if (
      Platform.OS === 'ios' &&
      (await AccessibilityInfo.isScreenReaderEnabled())
    ) {
      ActionSheetIOS.showActionSheetWithOptions(
        getSystemOptions(openedMenu),
        runAction,
      );
    } else {
      sheetRef.current?.showActionSheetWithOptions(
        getThemedOptions(openedMenu),
        runAction,
      );
    }
  });

  // An effect, because the library drops a sheet that is requested before the previous one has unmounted.
  useEffect(() => {
    if (menu) void openSheet(menu);
  }, [menu]);

  // The app is a sibling of the provider, and is never flattened. Inside it, each sheet would
  // toggle view flattening on Android, which recreates the native screens and the map.
  return (
    <ActionMenuContext value={setMenu}>
      <View
        testID="app-content"
        collapsable={false}
        aria-hidden={menu !== null}
        style={styles.app}
      >
        {children}
      </View>
      <View style={[styles.sheetLayer, menu === null && styles.inert]}>
        <ActionSheetProvider ref={sheetRef} useCustomActionSheet>
          <View />
        </ActionSheetProvider>
      </View>
    </ActionMenuContext>
  );
};

const styles = StyleSheet.create({
  app: { flex: 1 },
  sheetLayer: { position: 'absolute', inset: 0 },
  inert: { pointerEvents: 'none' },
});
