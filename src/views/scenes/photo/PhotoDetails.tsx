import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import { useStampFormat } from '~/hooks/useStampFormat';
import { createThemedStyles, useTheme } from '~/hooks/useTheme';
import { buildStampLines, type StampLine } from '~/lib/photos/stampLines';
import type { Photo } from '~/lib/photos/types';
import { MIN_TOUCH_SIZE } from '~/util/theme';
import { formatNumber } from '~/util/units';
import { Icon, type IconName } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

// The height does not follow the content, so the photo keeps its size from page to page.
const DETAILS_HEIGHT = 228;

const LINE_ICONS: Record<StampLine['kind'], IconName> = {
  placeName: 'location-outline',
  project: 'folder-outline',
  position: 'locate-outline',
  altitudeAndHeading: 'compass-outline',
  time: 'time-outline',
};

interface LineProps {
  icon: IconName;
  text: string;
  isTitle?: boolean;
}

const DetailLine = ({ icon, text, isTitle = false }: LineProps) => {
  const styles = useStyles();

  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color="textMuted" />
      <Text
        variant={isTitle ? 'title' : 'secondary'}
        isTabular
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
};

const NoteRow = ({ photo }: { photo: Photo }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { note } = photo;

  return (
    <Touchable
      aria-label={note ? t('Edit note: {{note}}', { note }) : t('Add a note')}
      onPress={() =>
        navigation.navigate('PhotoNoteEditor', { photoId: photo.id, note })
      }
      style={[styles.line, styles.note]}
    >
      <Icon name="create-outline" size={18} color="accent" />
      <Text
        variant="secondary"
        weight={note ? 'regular' : 'semibold'}
        color={note ? 'text' : 'accent'}
        numberOfLines={2}
        style={styles.text}
      >
        {note || t('Add a note')}
      </Text>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  );
};

/** The stamp's data, in the present units and coordinate format, and the note. */
export const PhotoDetails = ({ photo }: { photo: Photo }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useTheme();
  const stampFormat = useStampFormat();

  const lines = buildStampLines(photo, stampFormat);
  const zoom = formatNumber(
    photo.zoom,
    Number.isInteger(photo.zoom) ? 0 : 1,
    stampFormat.language,
  );
  const cameraText = [
    t('{{zoom}}× zoom', { zoom }),
    photo.nightMode && t('Night mode'),
    `${photo.width} × ${photo.height}`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={[styles.details, { height: DETAILS_HEIGHT * fontScale }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <NoteRow photo={photo} />
        {lines.map(({ kind, text, isTitle }) => (
          <DetailLine
            key={kind}
            icon={LINE_ICONS[kind]}
            text={text}
            isTitle={isTitle}
          />
        ))}
        {photo.lat === null && (
          <DetailLine
            icon={LINE_ICONS.position}
            text={t('No position recorded')}
          />
        )}
        <DetailLine icon="camera-outline" text={cameraText} />
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  details: { maxHeight: '42%', backgroundColor: colors.surface },
  content: { gap: 8, paddingBottom: 10 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
  },
  note: {
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: 2,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
}));
