import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useLocationNotice } from '~/hooks/useLocationNotice';
import { useDescribeReading } from '~/hooks/usePositionReading';
import { useAppSelector } from '~/store/hooks';
import { selectPositionReading } from '~/store/selectors';
import { MIN_TOUCH_SIZE } from '~/util/theme';
import { Button } from '~/views/components/Button';
import { MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';
import type { Action } from '~/views/components/types';

interface Props {
  /** Words the status of a recent, accurate reading. `accuracy` is such as "±4 m". */
  describeAccurate?: (accuracy: string) => string;
  action?: Action;
}

/** Says how good the position is from which distances are measured. Its height is fixed, so that a fix moves no row. */
export const PositionStatus = ({ describeAccurate, action }: Props) => {
  const { t } = useTranslation();
  const notice = useLocationNotice();
  const describeReading = useDescribeReading();

  const { text, isWarning } = useAppSelector(state => {
    const reading = selectPositionReading(state);
    if (reading === null) {
      return { text: notice?.title, isWarning: notice?.action !== undefined };
    }

    const accuracy = describeReading(reading);
    if (reading.isStale) {
      return {
        text: t('Your last known position · {{accuracy}}', { accuracy }),
        isWarning: true,
      };
    }
    if (reading.isCoarse) {
      return {
        text: t('Approximate position · {{accuracy}}', { accuracy }),
        isWarning: true,
      };
    }
    return {
      text:
        describeAccurate?.(accuracy) ??
        t('Your position · {{accuracy}}', { accuracy }),
      isWarning: false,
    };
  }, shallowEqual);
  const shownAction = notice?.action ?? action;

  return (
    <View style={styles.line}>
      {isWarning && <Icon name="warning-outline" size={16} color="warning" />}
      <Text
        variant="secondary"
        weight="medium"
        color={isWarning ? 'warning' : 'textMuted'}
        isTabular
        numberOfLines={2}
        maxFontScale={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
      {shownAction && (
        <Button
          variant="text"
          size="small"
          maxFontScale={MAX_BAR_FONT_SCALE}
          {...shownAction}
          style={styles.action}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 16,
  },
  text: { flex: 1 },
  action: { paddingVertical: 0 },
});
