import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useExportPhotos } from '~/hooks/data/exports';
import { useKeepAwake } from '~/hooks/useKeepAwake';
import { useChangeSettings, useSetting } from '~/hooks/useSettings';
import { useStampFormat } from '~/hooks/useStampFormat';
import {
  getCommonProjectName,
  type ExportKind,
  type ExportPlan,
} from '~/lib/export/planExport';
import { MAX_PROJECT_NAME_LENGTH } from '~/lib/photos/projectName';
import { getPaperSize } from '~/lib/report/style';
import { useServices } from '~/services/context';
import { Banner } from '~/views/components/Banner';
import { Form } from '~/views/components/Form';
import { SegmentedControl } from '~/views/components/SegmentedControl';
import { TextField } from '~/views/components/TextField';

import { ArchiveContents } from './ArchiveContents';
import { ExportActions } from './ExportActions';
import { ExportSummary } from './ExportSummary';
import { IncludedFields } from './IncludedFields';
import { useListPhotos } from './useListPhotos';

/** The page's header has room for this much. */
const MAX_AUTHOR_LENGTH = 80;

export const ExportForm = ({ plan }: { plan: ExportPlan }) => {
  const { t } = useTranslation();
  const format = useStampFormat();
  const paperSize = getPaperSize(useServices().system.getRegionCode());
  const changeSettings = useChangeSettings();
  const author = useSetting('reportAuthor');
  const listPhotos = useListPhotos(5);
  const [kind, setKind] = useState<ExportKind>('archive');
  const [title, setTitle] = useState(getCommonProjectName(plan) ?? '');
  const photoExport = useExportPhotos(plan);

  // A locked phone suspends the app, and with it the export.
  useKeepAwake(photoExport.isPending);

  const startExport = () =>
    photoExport.startExport(
      kind === 'archive'
        ? { kind, coordFormat: format.coordFormat }
        : {
            kind,
            title: title.trim(),
            author: author.trim(),
            paperSize,
            format,
          },
    );

  // A file that was made with other options must not be offered for sharing.
  const changeKind = (nextKind: ExportKind) => {
    if (nextKind !== kind) photoExport.resetExport();
    setKind(nextKind);
  };
  const changeTitle = (text: string) => {
    photoExport.resetExport();
    setTitle(text);
  };
  const changeAuthor = (reportAuthor: string) => {
    photoExport.resetExport();
    changeSettings({ reportAuthor });
  };

  return (
    <>
      <Form>
        <SegmentedControl
          label={t('Export as')}
          options={[
            { value: 'archive', label: t('Original files') },
            { value: 'report', label: t('PDF report') },
          ]}
          selectedValue={kind}
          onSelect={changeKind}
        />
        <ExportSummary plan={plan} kind={kind} paperSize={paperSize} />
        {plan.missingPhotos.length > 0 && (
          <Banner
            icon="warning-outline"
            title={t(
              '{{count}} photos are left out because their files are missing',
              { count: plan.missingPhotos.length },
            )}
            message={listPhotos(plan.missingPhotos)}
            style={styles.banner}
          />
        )}
        {kind === 'report' && (
          <>
            <TextField
              label={t('Title')}
              placeholder={t('Photo report')}
              value={title}
              onChangeText={changeTitle}
              maxLength={MAX_PROJECT_NAME_LENGTH}
              editable={!photoExport.isPending}
              returnKeyType="done"
            />
            <TextField
              label={t('Author')}
              placeholder={t('Your name or company')}
              value={author}
              onChangeText={changeAuthor}
              maxLength={MAX_AUTHOR_LENGTH}
              editable={!photoExport.isPending}
              autoCapitalize="words"
              autoComplete="name"
              returnKeyType="done"
            />
          </>
        )}
        <IncludedFields photos={plan.photos} />
        {kind === 'archive' && <ArchiveContents photos={plan.photos} />}
      </Form>
      <ExportActions
        plan={plan}
        kind={kind}
        photoExport={photoExport}
        onStart={startExport}
      />
    </>
  );
};

const styles = StyleSheet.create({
  banner: { paddingVertical: 6 },
});
