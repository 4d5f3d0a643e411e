import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useUndoImport } from '~/hooks/data/gpx';
import { useTracks } from '~/hooks/data/tracks';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import { createThemedStyles } from '~/hooks/useTheme';
import { describeNotice, describeOutcome } from '~/lib/gpx/describeImport';
import type { ImportReport as Report } from '~/lib/gpx/types';
import { SCREEN_MARGIN } from '~/util/theme';
import { BottomBar } from '~/views/components/BottomBar';
import { Button } from '~/views/components/Button';
import { ButtonRow } from '~/views/components/ButtonRow';
import { MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import { Icon } from '~/views/components/Icon';
import { ListRow } from '~/views/components/ListRow';
import { ListSection } from '~/views/components/ListSection';
import { Text } from '~/views/components/Text';
import { TrackRow } from '~/views/scenes/tracks/TrackRow';

const MAX_LISTED_TRACK_COUNT = 10;

const AddedTracks = ({ ids }: { ids: string[] }) => {
  const navigation = useAppNavigation();
  const listedIds = ids.slice(0, MAX_LISTED_TRACK_COUNT);
  const tracks = useTracks().data?.filter(({ id }) => listedIds.includes(id));
  if (!tracks?.length) return null;

  return (
    <ListSection>
      {tracks.map(track => (
        <TrackRow
          key={track.id}
          track={track}
          onPress={() =>
            navigation.dispatch(
              StackActions.push('Track', { trackId: track.id }),
            )
          }
        />
      ))}
    </ListSection>
  );
};

const Notices = ({ notices }: Pick<Report, 'notices'>) => {
  const { t } = useTranslation();
  if (notices.length === 0) return null;

  return (
    <ListSection title={t('Left out or changed')}>
      {notices.map(notice => {
        const { title, detail } = describeNotice(notice, t);
        return (
          <View key={notice.reason} accessible testID="importNotice">
            <ListRow
              label={`${title} · ${notice.count}`}
              description={detail}
            />
          </View>
        );
      })}
    </ListSection>
  );
};

export const ImportReport = ({ report }: { report: Report }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { mutate: undoImport, isPending } = useUndoImport();
  const { addedWaypointIds, addedTrackIds, notices } = report;
  const hasAdded = addedWaypointIds.length + addedTrackIds.length > 0;
  const title = describeOutcome(report, t);
  useAnnouncement(title);

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.outcome}>
          <View style={styles.badge}>
            <Icon
              name={hasAdded ? 'checkmark' : 'information'}
              size={40}
              color="accent"
            />
          </View>
          <Text variant="title" align="center" role="heading">
            {title}
          </Text>
        </View>
        <AddedTracks ids={addedTrackIds} />
        <Notices notices={notices} />
      </ScrollView>
      <BottomBar style={styles.bar}>
        <ButtonRow maxFontScale={MAX_BAR_FONT_SCALE}>
          {hasAdded && (
            <Button
              variant="secondary"
              icon="arrow-undo-outline"
              label={t('Undo')}
              maxFontScale={MAX_BAR_FONT_SCALE}
              isDisabled={isPending}
              onPress={() =>
                undoImport(report, { onSuccess: () => navigation.goBack() })
              }
            />
          )}
          <Button
            label={t('Done')}
            maxFontScale={MAX_BAR_FONT_SCALE}
            isDisabled={isPending}
            onPress={navigation.goBack}
          />
        </ButtonRow>
      </BottomBar>
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: 24 },
  outcome: { alignItems: 'center', gap: 16, padding: 24 },
  badge: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 44,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.accentSurface,
  },
  bar: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
}));
