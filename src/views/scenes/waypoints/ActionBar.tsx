import { StyleSheet, useWindowDimensions } from 'react-native';

import type { MenuAction } from '~/hooks/useActionMenu';
import { useTheme } from '~/hooks/useTheme';
import { SCREEN_MARGIN } from '~/util/theme';
import { BottomBar } from '~/views/components/BottomBar';
import { Button } from '~/views/components/Button';
import { ButtonRow } from '~/views/components/ButtonRow';

/** Larger labels would stack the buttons, which then take a quarter of a small screen. */
const MAX_FONT_SCALE = 1.25;
/** In a narrower window, an icon makes a translated label wrap. */
const MIN_WIDTH_FOR_ICONS = 360;

interface Props {
  secondary: MenuAction;
  primary: MenuAction;
}

export const ActionBar = ({ secondary, primary }: Props) => {
  const { hasLargeText } = useTheme();
  const { width } = useWindowDimensions();
  const hasIcons = !hasLargeText && width >= MIN_WIDTH_FOR_ICONS;

  const renderButton = (
    action: MenuAction,
    variant: 'primary' | 'secondary',
  ) => (
    <Button
      {...action}
      variant={variant}
      icon={hasIcons ? action.icon : undefined}
      maxFontScale={MAX_FONT_SCALE}
    />
  );

  return (
    <BottomBar>
      <ButtonRow maxFontScale={MAX_FONT_SCALE} style={styles.row}>
        {renderButton(secondary, 'secondary')}
        {renderButton(primary, 'primary')}
      </ButtonRow>
    </BottomBar>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
