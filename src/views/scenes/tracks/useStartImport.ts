import { usePickDocument } from '~/hooks/data/gpx';
import { useAppNavigation } from '~/hooks/useAppNavigation';

/** Returns a function that lets the user pick a file, and opens the import scene with it. */
export const useStartImport = () => {
  const navigation = useAppNavigation();

  return usePickDocument(document =>
    navigation.navigate('GpxImport', { document }),
  );
};
