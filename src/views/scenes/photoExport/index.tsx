import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePhotoStore } from '~/hooks/usePhotoStore';
import { awaitWithTimeout } from '~/lib/async/timeout';
import { planExport } from '~/lib/export/planExport';
import type { StackRoutes } from '~/views/navigation/routes';
import { describeStorageError } from '~/lib/storage/describeStorageError';
import { useServices } from '~/services/context';
import { Banner } from '~/views/components/Banner';
import { EmptyState } from '~/views/components/EmptyState';
import { Skeleton } from '~/views/components/Skeleton';

import { ExportActions } from './ExportActions';
import { ExportContents } from './ExportContents';
import { ExportSummary } from './ExportSummary';
import { MissingPhotosBanner } from './MissingPhotosBanner';

const PLAN_TIMEOUT_MS = 30_000;

export const PhotoExportScene = ({
  navigation,
  route,
}: NativeStackScreenProps<StackRoutes, 'PhotoExport'>) => {
  const { t } = useTranslation();
  const { files } = useServices();
  const { repository } = usePhotoStore();
  const {
    data: plan,
    error,
    refetch,
  } = useQuery({
    queryKey: ['exportPlan', route.key],
    queryFn: () =>
      awaitWithTimeout(
        planExport({ files, repository }, route.params.photoIds),
        'planExport',
        PLAN_TIMEOUT_MS / 1000,
      ),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('The photos could not be read.')}
        message={describeStorageError(error, t)}
        action={{ label: t('Try again'), onPress: () => void refetch() }}
      />
    );
  }

  if (!plan) {
    return (
      <View
        accessible
        aria-busy
        aria-label={t('Loading photos')}
        style={styles.content}
      >
        <Skeleton height={166} />
        <Skeleton height={56} />
        <Skeleton height={196} />
      </View>
    );
  }

  if (plan.photos.length === 0) {
    return (
      <EmptyState
        icon="image-outline"
        title={t('Nothing to export')}
        message={t('The files of the selected photos are missing.')}
        action={{ label: t('Back to Gallery'), onPress: navigation.goBack }}
      />
    );
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <ExportSummary plan={plan} />
        {plan.missingPhotos.length > 0 && (
          <MissingPhotosBanner photos={plan.missingPhotos} />
        )}
        <Banner
          tone="neutral"
          icon="location-outline"
          title={t('The export includes positions')}
          message={t(
            'Whoever receives it can see where the photos were taken.',
          )}
          style={styles.notice}
        />
        <ExportContents
          locatedCount={plan.photos.filter(photo => photo.lat !== null).length}
        />
      </ScrollView>
      <ExportActions plan={plan} />
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: 12, padding: 16 },
  notice: { paddingVertical: 6 },
});
