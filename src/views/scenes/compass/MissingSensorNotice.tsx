import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCompassPoint, formatDirection } from '~/util/direction';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';

import { useCourse } from './useCourse';

export const MissingSensorNotice = ({ size }: { size: number }) => {
  const { t } = useTranslation();
  const course = useCourse();

  return (
    <View style={[styles.notice, { minHeight: size }]}>
      <Icon name="compass-outline" size={56} color="textMuted" />
      <Text variant="title" align="center">
        {t('This device has no compass sensor')}
      </Text>
      <Text variant="secondary" color="textMuted" align="center">
        {course
          ? t('Your course over the ground')
          : t('Start moving to see your course.')}
      </Text>
      {course && (
        <Text variant="value" color="accent" isTabular>
          {`${formatDirection(course)} · ${formatCompassPoint(course.angleDeg, t)}`}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 16,
  },
});
