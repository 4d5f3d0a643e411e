import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';
import { useLanguage } from '~/hooks/useFormatters';
import { useHeadingFeed, useHeadingValue } from '~/hooks/useHeading';
import { useTargetActions } from '~/hooks/useTargetActions';
import { convertFromMagnetic } from '~/lib/geo/north';
import { parseBearing } from '~/lib/waypoints/parseBearing';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';
import { selectDrawnBearingDeg } from '~/store/targetSelectors';
import { formatAngle, roundDirectionDeg } from '~/util/direction';
import { Button } from '~/views/components/Button';
import { ButtonRow } from '~/views/components/ButtonRow';
import { Form } from '~/views/components/Form';
import { TextField } from '~/views/components/TextField';

import { LiveHeading } from './LiveHeading';

export const BearingEditorScene = () => {
  const { t } = useTranslation();
  const language = useLanguage();
  const feed = useHeadingFeed();
  const hasHeading = useHeadingValue(feed, state => state.estimate !== null);
  // The first fix can switch the display to true north, which must not change what a typed number means.
  const [north] = useState(useAppSelector(selectDisplayNorth));
  const bearingDeg = useAppSelector(selectDrawnBearingDeg);
  const { setBearing } = useTargetActions();

  const [initialText] = useState(
    bearingDeg === null ? '' : formatAngle(bearingDeg, language),
  );
  const [text, setText] = useState(initialText);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const closeAfterSave = useDiscardConfirmation(text !== initialText);
  const result = parseBearing(text);

  const errorMessages = {
    valid: null,
    empty: t('Type a bearing, such as 247.'),
    unrecognized: t('Type a number, such as 247 or 247.5.'),
    outOfRange: t('A bearing is between 0° and 360°.'),
  };

  const takeHeading = () => {
    const estimate = feed.getLatestEstimate();
    if (estimate === null) return;
    const { angleDeg } = convertFromMagnetic(estimate.headingDeg, north);
    setText(String(roundDirectionDeg(angleDeg)));
  };

  const reverseBearing = () => {
    if (result.status === 'valid')
      setText(formatAngle(result.bearingDeg + 180, language));
  };

  const saveBearing = () => {
    if (result.status !== 'valid') return setIsErrorShown(true);
    setBearing({ angleDeg: result.bearingDeg, reference: north.reference });
    closeAfterSave();
  };

  return (
    <Form>
      <TextField
        label={
          north.reference === 'true'
            ? t('Degrees from true north')
            : t('Degrees from magnetic north')
        }
        variant="value"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveBearing}
        error={isErrorShown ? errorMessages[result.status] : null}
        placeholder="0–359"
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
      />
      <LiveHeading feed={feed} north={north} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="compass-outline"
          label={t('Use heading')}
          isDisabled={!hasHeading}
          onPress={takeHeading}
        />
        <Button
          variant="secondary"
          icon="swap-vertical"
          label={t('Reverse')}
          isDisabled={result.status !== 'valid'}
          onPress={reverseBearing}
        />
      </ButtonRow>
      <Button label={t('Follow this bearing')} onPress={saveBearing} />
    </Form>
  );
};
