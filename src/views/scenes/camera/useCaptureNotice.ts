import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '~/hooks/useToast';
import type { LibraryCopyResult } from '~/lib/photos/libraryCopy';
import type { BannerProps } from '~/views/components/Banner';

/** What went wrong with earlier presses. It stays until it is dismissed, and a lost photo comes first. */
export const useCaptureNotice = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [loss, setLoss] = useState<{ count: number; cause: string } | null>(
    null,
  );
  const [copyResult, setCopyResult] = useState<LibraryCopyResult>('copied');
  const reportedCopyResultsRef = useRef(new Set<LibraryCopyResult>(['copied']));

  const formatLoss = (count: number) =>
    t('{{count}} photos were not saved.', {
      count,
    });

  const getNotice = (): BannerProps | null => {
    if (loss !== null) {
      return {
        icon: 'alert-circle-outline',
        title: formatLoss(loss.count),
        message: loss.cause,
        action: { label: t('OK'), onPress: () => setLoss(null) },
      };
    }
    if (copyResult === 'copied') return null;
    return {
      icon: 'images-outline',
      tone: 'neutral',
      title: t('Saved in Northmark only'),
      message:
        copyResult === 'refused'
          ? t(
              'For a copy in the phone’s library, allow it in the phone’s settings.',
            )
          : t('The copy to the phone’s library failed.'),
      action: { label: t('OK'), onPress: () => setCopyResult('copied') },
    };
  };

  return {
    notice: getNotice(),

    reportLoss(cause: string) {
      setLoss(previous => ({ count: (previous?.count ?? 0) + 1, cause }));
      if (!navigation.isFocused()) {
        showToast({ message: `${formatLoss(1)} ${cause}` });
      }
    },

    /** Reports each kind of result once per run of the app. */
    reportLibraryCopy(result: LibraryCopyResult) {
      if (reportedCopyResultsRef.current.has(result)) return;
      reportedCopyResultsRef.current.add(result);
      setCopyResult(result);
    },
  };
};
