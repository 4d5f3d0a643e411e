import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/services/context';
import type { IncomingLink } from '~/services/incomingLinks';

import { useAppNavigation } from './useAppNavigation';
import { useToast } from './useToast';

/** Opens what other apps send: a file in the import scene, and a geo: link on Map. Call it once, inside the navigator. */
export const useIncomingLinks = () => {
  const { t } = useTranslation();
  const { incomingLinks } = useServices();
  const navigation = useAppNavigation();
  const showToast = useToast();

  const openLink = useEffectEvent((link: IncomingLink) => {
    if (link.kind === 'document') {
      // `navigate` would replace an import that is open.
      const { document } = link;
      return navigation.dispatch(StackActions.push('GpxImport', { document }));
    }

    const { readGeoLink } =
      require('~/lib/geo/geoLink') as typeof import('~/lib/geo/geoLink');
    const params = readGeoLink(link.url);
    if (!params) {
      return showToast({ message: t('This link has no position.') });
    }
    navigation.navigate('Tabs', { screen: 'Map', params }, { pop: true });
  });

  useEffect(
    () => incomingLinks.watchLinks(link => openLink(link)),
    [incomingLinks],
  );
};
