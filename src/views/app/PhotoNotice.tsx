import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

import { usePhotoNotices } from '~/hooks/usePhotoNotices';
import { useToast } from '~/hooks/useToast';

/** Reports a photo that could not be saved while another scene is in front. Camera shows the notice until it is resolved. */
export const PhotoNotice = () => {
  const navigation = useContext(NavigationContainerRefContext);
  const showToast = useToast();
  const notice = usePhotoNotices().find(({ tone }) => tone !== 'neutral');
  const text = [notice?.title, notice?.message].join(' ').trim();

  const reportFailure = useEffectEvent((message: string) => {
    if (navigation?.getCurrentRoute()?.name !== 'Camera') {
      showToast({ message });
    }
  });

  useEffect(() => {
    if (text) reportFailure(text);
  }, [text]);

  return null;
};
