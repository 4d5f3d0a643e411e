import { useQuery } from '@tanstack/react-query';

import { useServices } from '~/services/context';

/** True until the device has answered, since most phones have one. */
export const useHasGyroscope = () => {
  const { motion } = useServices();
  const { data: hasGyroscope = true } = useQuery({
    queryKey: ['hasGyroscope'],
    queryFn: () => motion.hasGyroscope(),
    staleTime: Infinity,
  });

  return hasGyroscope;
};
