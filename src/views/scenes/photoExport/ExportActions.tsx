import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import { useLanguage } from '~/hooks/useFormatters';
import { formatFileSize } from '~/lib/export/formatFileSize';
import {
  getRequiredSpaceBytes,
  type ExportPlan,
} from '~/lib/export/planExport';
import { describeStorageError } from '~/lib/storage/describeStorageError';
import { isDiskFullError } from '~/lib/storage/diskFull';
import { Banner } from '~/views/components/Banner';
import { BottomBar } from '~/views/components/BottomBar';
import { Button } from '~/views/components/Button';
import { ProgressBar } from '~/views/components/ProgressBar';

import { useExport } from './useExport';

// The bar does not scroll.
const MAX_BANNER_FONT_SCALE = 1.4;

export const ExportActions = ({ plan }: { plan: ExportPlan }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const { state, startExport, cancelExport, shareArchive } = useExport(plan);

  const describeFailure = (error: unknown) =>
    isDiskFullError(error)
      ? t(
          'The phone’s storage is too full. This export needs {{size}} free: make room, or export fewer photos.',
          { size: formatFileSize(getRequiredSpaceBytes(plan), language) },
        )
      : describeStorageError(error, t);

  return (
    <BottomBar style={styles.actions}>
      {state.status === 'ready' && (
        <Button
          icon="share-outline"
          label={t('Export and share')}
          onPress={startExport}
        />
      )}
      {state.status === 'running' && (
        <>
          <ProgressBar
            label={t('Making the ZIP file…')}
            fraction={state.fraction}
          />
          <Button
            variant="secondary"
            label={t('Cancel')}
            onPress={cancelExport}
          />
        </>
      )}
      {state.status === 'failed' && (
        <>
          <Banner
            icon="alert-circle-outline"
            title={t('The export failed. Your photos are unchanged.')}
            message={describeFailure(state.error)}
            maxFontScale={MAX_BANNER_FONT_SCALE}
            style={styles.banner}
          />
          <Button label={t('Try again')} onPress={startExport} />
        </>
      )}
      {state.status === 'done' && (
        <>
          <Banner
            tone="neutral"
            icon="checkmark-circle"
            title={t('The ZIP file is ready')}
            message={state.archivePath.split('/').at(-1)}
            maxFontScale={MAX_BANNER_FONT_SCALE}
            style={styles.banner}
          />
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('Share again')}
            onPress={() => shareArchive(state.archivePath)}
          />
          <Button label={t('Done')} onPress={navigation.goBack} />
        </>
      )}
    </BottomBar>
  );
};

const styles = StyleSheet.create({
  actions: { gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  banner: { paddingVertical: 6 },
});
