import { useRuntime } from '~/hooks/useRuntime';
import { useShareText } from '~/hooks/useShareText';
import { formatDiagnostics } from '~/lib/diagnostics/report';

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
