import type { BottomTabHeaderProps } from '@react-navigation/bottom-tabs';
import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { PaletteContext } from '~/hooks/useTheme';
import { Header } from '~/views/components/Header';
import { IconButton } from '~/views/components/IconButton';

import { getRoutePalette } from './routePalette';

type HeaderOptions = (BottomTabHeaderProps | NativeStackHeaderProps)['options'];

function getTitle({ title = '', headerTitle }: HeaderOptions) {
  return typeof headerTitle === 'function'
    ? headerTitle({ children: title })
    : (headerTitle ?? title);
}

export const TabHeader = ({ options, route }: BottomTabHeaderProps) => (
  <PaletteContext value={getRoutePalette(route.name)}>
    <Header
      title={getTitle(options)}
      left={options.headerLeft?.({})}
      right={options.headerRight?.({ canGoBack: false })}
    />
  </PaletteContext>
);

export const StackHeader = ({
  options,
  navigation,
  route,
  isModal = false,
}: NativeStackHeaderProps & { isModal?: boolean }) => {
  const { t } = useTranslation();

  return (
    <PaletteContext value={getRoutePalette(route.name)}>
      <Header
        title={getTitle(options)}
        left={
          options.headerLeft?.({}) ?? (
            <IconButton
              icon={isModal ? 'close' : 'chevron-back'}
              label={isModal ? t('Close') : t('Back')}
              color="onPrimary"
              onPress={navigation.goBack}
            />
          )
        }
        right={options.headerRight?.({})}
      />
    </PaletteContext>
  );
};
