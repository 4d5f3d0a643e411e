import { StyleSheet } from 'react-native';

import type { MenuAction } from '~/hooks/useActionMenu';
import { useTheme } from '~/hooks/useTheme';
import { SCREEN_MARGIN } from '~/util/theme';
import { BottomBar } from '~/views/components/BottomBar';
import { Button } from '~/views/components/Button';
import { ButtonRow } from '~/views/components/ButtonRow';

/** Larger labels would stack the buttons, which then take a quarter of a small screen. */
const MAX_FONT_SCALE = 1.25;

interface Props {
  secondary: MenuAction;
  primary: MenuAction;
}

export const ActionBar = ({ secondary, primary }: Props) => {
  const { hasLargeText } = useTheme();

  const renderButton = (
    action: MenuAction,
    variant: 'primary' | 'secondary',
  ) => (
    <Button
      {...action}
      variant={variant}
      icon={hasLargeText ? undefined : action.icon}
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
