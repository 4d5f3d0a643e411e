import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PhotoExport } from '~/hooks/data/exports';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import { useLanguage } from '~/hooks/useFormatters';
import { useShareFile } from '~/hooks/useShareFile';
import { formatFileSize } from '~/lib/export/formatFileSize';
import {
  getRequiredSpaceBytes,
  type ExportKind,
  type ExportPlan,
} from '~/lib/export/planExport';
import { describeStorageError } from '~/lib/storage/describeStorageError';
import { isDiskFullError } from '~/lib/storage/diskFull';
import { Banner } from '~/views/components/Banner';
import { BottomBar } from '~/views/components/BottomBar';
import { Button } from '~/views/components/Button';
import { ButtonRow } from '~/views/components/ButtonRow';
import { ProgressBar } from '~/views/components/ProgressBar';

import { useListPhotos } from './useListPhotos';

// The bar does not scroll.
const MAX_FONT_SCALE = 1.2;

interface Props {
  plan: ExportPlan;
  kind: ExportKind;
  photoExport: PhotoExport;
  onStart: () => void;
}

const ExportState = ({ plan, kind, photoExport, onStart }: Props) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const shareFile = useShareFile();
  const listPhotos = useListPhotos(2);
  const { isPending, progress, error, file, resetExport } = photoExport;
  const isReport = kind === 'report';
  const bannerProps = { maxFontScale: MAX_FONT_SCALE, style: styles.banner };

  if (isPending) {
    return (
      <>
        <ProgressBar
          label={isReport ? t('Making the report…') : t('Making the ZIP file…')}
          fraction={progress}
        />
        <Button
          variant="secondary"
          label={t('Cancel')}
          maxFontScale={MAX_FONT_SCALE}
          onPress={resetExport}
        />
      </>
    );
  }

  if (error) {
    const size = formatFileSize(getRequiredSpaceBytes(plan, kind), language);
    return (
      <>
        <Banner
          icon="alert-circle-outline"
          title={t('The export failed. Your photos are unchanged.')}
          message={
            isDiskFullError(error)
              ? t(
                  'The phone’s storage is too full. This export needs {{size}} free: make room, or export fewer photos.',
                  { size },
                )
              : describeStorageError(error, t)
          }
          {...bannerProps}
        />
        <Button
          label={t('Try again')}
          maxFontScale={MAX_FONT_SCALE}
          onPress={onStart}
        />
      </>
    );
  }

  if (file === null) {
    return (
      <Button
        icon="share-outline"
        label={t('Export and share')}
        maxFontScale={MAX_FONT_SCALE}
        onPress={onStart}
      />
    );
  }

  const unreadableCount = file.unreadablePhotos.length;
  return (
    <>
      {unreadableCount > 0 ? (
        <Banner
          icon="warning-outline"
          title={t(
            'The report is ready, but {{count}} images could not be read',
            {
              count: unreadableCount,
            },
          )}
          message={listPhotos(file.unreadablePhotos)}
          {...bannerProps}
        />
      ) : (
        <Banner
          tone="neutral"
          icon="checkmark-circle"
          title={
            isReport ? t('The report is ready') : t('The ZIP file is ready')
          }
          message={file.path.split('/').at(-1)}
          {...bannerProps}
        />
      )}
      <ButtonRow maxFontScale={MAX_FONT_SCALE}>
        <Button
          variant="secondary"
          label={unreadableCount > 0 ? t('Share') : t('Share again')}
          maxFontScale={MAX_FONT_SCALE}
          onPress={() => shareFile(file.path, file.mimeType)}
        />
        <Button
          label={t('Done')}
          maxFontScale={MAX_FONT_SCALE}
          onPress={navigation.goBack}
        />
      </ButtonRow>
    </>
  );
};

export const ExportActions = (props: Props) => (
  <BottomBar style={styles.actions}>
    <ExportState {...props} />
  </BottomBar>
);

const styles = StyleSheet.create({
  actions: { gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  banner: { paddingVertical: 6 },
});
