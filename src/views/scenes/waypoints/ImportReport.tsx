import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import {
  describeFailure,
  describeOutcome,
  describeSkipped,
  type CompletedImport,
} from '~/lib/waypoints/gpx/describeImport';
import type { GpxImportReport } from '~/lib/waypoints/gpx/types';
import { Button } from '~/views/components/Button';
import { Card } from '~/views/components/Card';
import { EmptyState } from '~/views/components/EmptyState';
import { Text } from '~/views/components/Text';

interface Props {
  result: CompletedImport;
  onRetry: () => void;
  onClose: () => void;
}

const SkippedCard = ({ report }: { report: GpxImportReport }) => {
  const { t } = useTranslation();
  const entries = describeSkipped(report, t);
  if (entries.length === 0) return null;

  return (
    <Card style={styles.card}>
      <Text variant="caption" color="textMuted" role="heading">
        {t('Skipped')}
      </Text>
      {entries.map(({ reason, count, detail }) => (
        <View key={reason} accessible testID="skipped">
          <View style={styles.entry}>
            <Text weight="medium" style={styles.reason}>
              {reason}
            </Text>
            <Text weight="semibold" isTabular>
              {count}
            </Text>
          </View>
          <Text variant="secondary" color="textMuted" numberOfLines={4}>
            {detail}
          </Text>
        </View>
      ))}
    </Card>
  );
};

export const ImportReport = ({ result, onRetry, onClose }: Props) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const title = describeOutcome(result, t);
  useAnnouncement(title);

  if (result.status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={title}
        message={describeFailure(result, t)}
        action={{ label: t('Choose a file'), onPress: onRetry }}
      >
        <Button variant="text" label={t('Close')} onPress={onClose} />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon={
        result.addedCount > 0
          ? 'checkmark-circle-outline'
          : 'information-circle-outline'
      }
      title={title}
    >
      <SkippedCard report={result} />
      <Button
        label={t('Done')}
        onPress={onClose}
        style={[styles.done, { marginBottom: insets.bottom }]}
      />
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: 12, marginTop: 12, paddingVertical: 12 },
  entry: { flexDirection: 'row', gap: 12 },
  reason: { flex: 1 },
  done: { minWidth: 160, marginTop: 12 },
});
