import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { createThemedStyles, PaletteContext } from '~/hooks/useTheme';
import { TAB_BAR_HEIGHT, TEXT_VARIANTS } from '~/util/theme';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

import { getRoutePalette } from './routePalette';
import type { TabRoutes } from './routes';

const TAB_ICONS = {
  Compass: 'compass',
  Weather: 'partly-sunny',
  Map: 'map',
  Camera: 'camera',
  Settings: 'settings',
} as const;

// iOS has no trait for a tab, so VoiceOver would not announce one as a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The mean width of a label's character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.53;

/** One size for all labels, at which the longest fits its tab. */
const useLabelFontSize = (titles: string[]) => {
  const tabWidth = useSafeAreaFrame().width / titles.length;
  const characterCount = Math.max(...titles.map(title => title.length));

  return Math.min(
    TEXT_VARIANTS.caption.fontSize,
    tabWidth / (characterCount * CHARACTER_WIDTH_RATIO),
  );
};

const TabItems = ({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) => {
  const styles = useStyles();
  const titles = state.routes.map(
    route => descriptors[route.key]?.options.title ?? route.name,
  );
  const fontSize = useLabelFontSize(titles);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const title = titles[index];
        const icon = TAB_ICONS[route.name as keyof TabRoutes];
        const color = isSelected ? 'onPrimary' : 'onPrimaryMuted';

        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              size={24}
              color={color}
            />
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              color={color}
              numberOfLines={1}
              style={{ fontSize }}
              maxFontScale={1}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

/** `children` show above the tabs. */
export const TabBar = ({
  children,
  ...props
}: BottomTabBarProps & { children?: ReactNode }) => {
  const { routes, index } = props.state;
  const paletteName = getRoutePalette(routes[index]?.name);

  return (
    <View>
      <PaletteContext value={paletteName === 'media' ? 'media' : 'default'}>
        {children}
      </PaletteContext>
      <PaletteContext value={paletteName}>
        <TabItems {...props} />
      </PaletteContext>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: 'row', backgroundColor: colors.primary },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: 2,
  },
}));
