import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useImportGpx, usePickDocument } from '~/hooks/data/gpx';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { describeFailure } from '~/lib/gpx/describeImport';
import { Button } from '~/views/components/Button';
import { EmptyState } from '~/views/components/EmptyState';
import { ProgressBar } from '~/views/components/ProgressBar';
import type { StackRoutes } from '~/views/navigation/routes';

import { ImportReport } from './ImportReport';

type Props = NativeStackScreenProps<StackRoutes, 'GpxImport'>;

const ImportFailure = ({
  error,
  navigation,
}: { error: Error } & Pick<Props, 'navigation'>) => {
  const { t } = useTranslation();
  const pickDocument = usePickDocument(document =>
    navigation.replace('GpxImport', { document }),
  );
  const title = t('The file could not be imported');
  useAnnouncement(title);

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title}
      message={describeFailure(error, t)}
      action={{ label: t('Choose a file'), onPress: pickDocument }}
    />
  );
};

export const GpxImportScene = ({ route, navigation }: Props) => {
  const { t } = useTranslation();
  const { report, error, fraction } = useImportGpx(route.params.document);

  if (error) return <ImportFailure error={error} navigation={navigation} />;
  if (report) return <ImportReport report={report} />;

  return (
    <EmptyState icon="document-text-outline" title={t('Importing…')}>
      <View style={styles.progress}>
        <ProgressBar
          label={fraction < 1 ? t('Reading the file') : t('Saving')}
          fraction={fraction}
        />
      </View>
      <Button
        variant="secondary"
        label={t('Cancel')}
        isDisabled={fraction === 1}
        onPress={navigation.goBack}
        style={styles.cancel}
      />
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', marginTop: 12 },
  cancel: { minWidth: 160, marginTop: 20 },
});
