import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useLanguage } from '~/hooks/useFormatters';
import { createThemedStyles } from '~/hooks/useTheme';
import { describePhoto } from '~/lib/photos/describePhoto';
import { getLocalTime } from '~/lib/photos/photoTime';
import { formatProjectPhoto } from '~/lib/photos/photoValues';
import type { Photo } from '~/lib/photos/types';
import { CARD_RADIUS } from '~/util/theme';
import { formatTime } from '~/util/time';
import { NightTint } from '~/views/components/NightTint';
import { PhotoThumbnail } from '~/views/components/PhotoThumbnail';
import { Text } from '~/views/components/Text';

/** Small enough that the field and the buttons stay above the keyboard. */
export const PhotoPreview = ({ photo }: { photo: Photo }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const time = getLocalTime(photo);
  const label = t('Photo, {{description}}', {
    description: describePhoto(photo, language),
  });
  useAnnouncement(label);

  return (
    <View accessible role="img" aria-label={label} style={styles.preview}>
      <View style={styles.frame}>
        <View style={styles.thumbnail}>
          <PhotoThumbnail photo={photo} />
        </View>
        {/* Inside the thumbnail, the tint would miss the antialiased corners. */}
        <NightTint />
      </View>
      <View style={styles.text}>
        <Text variant="title" numberOfLines={3} maxFontScale={1.4}>
          {formatProjectPhoto(photo) ?? t('Photo')}
        </Text>
        <Text
          variant="secondary"
          color="textMuted"
          numberOfLines={3}
          maxFontScale={1.4}
        >
          {[
            `${formatTime(time, 'date', language)} ${formatTime(time, 'time')}`,
            photo.placeName,
          ]
            .filter(Boolean)
            .join('\n')}
        </Text>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  preview: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  frame: { width: '40%', backgroundColor: colors.background },
  thumbnail: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.border,
  },
  text: { flex: 1, gap: 4 },
}));
