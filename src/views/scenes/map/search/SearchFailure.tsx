import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RateLimitError } from '~/lib/geocoding/rateLimiter';
import { useAppSelector } from '~/store/hooks';
import { formatDuration } from '~/util/duration';
import { Banner } from '~/views/components/Banner';

const TICK_MS = 1000;

const RateLimitBanner = ({ pauseEndMs }: { pauseEndMs: number }) => {
  const { t } = useTranslation();
  const [nowMs, setNowMs] = useState(() => performance.now());
  const remainingS = Math.ceil((pauseEndMs - nowMs) / 1000);
  const isPaused = remainingS > 0;

  useEffect(() => {
    if (!isPaused) return;
    const timer = setInterval(() => setNowMs(performance.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [isPaused]);

  return (
    <Banner
      icon="time-outline"
      title={t('Search unavailable')}
      message={
        isPaused
          ? t('The server is busy. Try again in {{duration}}.', {
              duration: formatDuration(remainingS, t),
            })
          : t('The server was busy. You can try again now.')
      }
    />
  );
};

export const SearchFailure = ({ error }: { error: Error | null }) => {
  const { t } = useTranslation();
  const isOnline = useAppSelector(state => state.system.isOnline);

  if (isOnline && error instanceof RateLimitError) {
    return (
      <RateLimitBanner key={error.pauseEndMs} pauseEndMs={error.pauseEndMs} />
    );
  }
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('Search unavailable')}
      message={
        isOnline
          ? t('The server gave no answer. Cities and coordinates still work.')
          : t('You are offline. Cities and coordinates still work.')
      }
    />
  );
};
