import { useTranslation } from 'react-i18next';

import { MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import { Text } from '~/views/components/Text';

/** The credit that Nominatim's licence requires beside its results. About links to the licence. */
export const Attribution = () => {
  const { t } = useTranslation();

  return (
    <Text
      variant="caption"
      weight="regular"
      color="textMuted"
      align="center"
      maxFontScale={MAX_BAR_FONT_SCALE}
    >
      {t('© OpenStreetMap contributors')}
    </Text>
  );
};
