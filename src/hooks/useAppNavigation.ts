import { useNavigation } from '@react-navigation/native';

import type { AppNavigation } from '~/views/navigation/routes';

/** To reach a tab from a stack scene, call `navigate('Tabs', { screen }, { pop: true })`. */
export const useAppNavigation = () => useNavigation<AppNavigation>();
