import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import type { ReactElement } from 'react';

export const ActionSheetHost = ({ children }: { children: ReactElement }) => (
  <ActionSheetProvider useCustomActionSheet>{children}</ActionSheetProvider>
);
