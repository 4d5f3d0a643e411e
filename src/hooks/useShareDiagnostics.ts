import { formatDiagnostics } from '~/lib/diagnostics/report';

import { useRuntime } from './useRuntime';
import { useShareText } from './useShareText';

export const useShareDiagnostics = () => {
  const { services, errorLog, headingFeed, fixPipeline } = useRuntime();
  const shareText = useShareText();

  return () =>
    shareText(
      formatDiagnostics({
        appVersion: services.system.appVersion,
        systemVersion: services.system.systemVersion,
        ratesHz: {
          Motion: headingFeed.getRateHz(),
          Location: fixPipeline.getRateHz(),
        },
        errors: errorLog.listEntries(),
      }),
    );
};
