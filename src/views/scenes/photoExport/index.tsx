import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useExportPlan } from '~/hooks/data/exports';
import { describeStorageError } from '~/lib/storage/describeStorageError';
import { EmptyState } from '~/views/components/EmptyState';
import { Skeleton } from '~/views/components/Skeleton';
import type { StackRoutes } from '~/views/navigation/routes';

import { ExportForm } from './ExportForm';

export const PhotoExportScene = ({
  navigation,
  route,
}: NativeStackScreenProps<StackRoutes, 'PhotoExport'>) => {
  const { t } = useTranslation();
  const { data: plan, error, refetch } = useExportPlan(route.params.photoIds);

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
        <Skeleton height={44} />
        <Skeleton height={148} />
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

  return <ExportForm plan={plan} />;
};

const styles = StyleSheet.create({
  content: { gap: 16, padding: 16 },
});
