import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportRequest } from '~/lib/export/exportPhotos';
import { planExport, type ExportPlan } from '~/lib/export/planExport';
import { stagePhoto } from '~/lib/export/stagePhoto';
import type { Photo } from '~/lib/photos/types';

import { useRuntime } from '../useRuntime';
import { useShareFile } from '../useShareFile';
import { useStorageErrorToast } from '../useStorageErrorToast';

// The CSV and XML libraries load on first use.
const loadExporter = (): typeof import('~/lib/export/exportPhotos') =>
  require('~/lib/export/exportPhotos');

/** Reads the photos and the sizes of their files, once per mount. */
export const useExportPlan = (photoIds: readonly string[]) => {
  const { services, photoQueue } = useRuntime();

  return useQuery({
    // The ids can be thousands, and a key is serialized at each render.
    queryKey: ['exportPlan', useId()],
    queryFn: () =>
      planExport(
        { files: services.files, repository: photoQueue.repository },
        photoIds,
      ),
    staleTime: Infinity,
    gcTime: 0,
  });
};

/** Writes an export and opens the share sheet. Unmounting cancels it. */
export const useExportPhotos = (plan: ExportPlan) => {
  const { services } = useRuntime();
  const shareFile = useShareFile();
  const controllerRef = useRef<AbortController | null>(null);
  // Whole percentages limit the number of renders.
  const [percentage, setPercentage] = useState(0);

  const { mutate, reset, data, error, isPending } = useMutation({
    mutationKey: ['exportPhotos'],
    async mutationFn(request: ExportRequest) {
      const { signal } = (controllerRef.current ??= new AbortController());
      const onProgress = (fraction: number) => {
        if (!signal.aborted) setPercentage(Math.round(fraction * 100));
      };

      try {
        return await loadExporter().exportPhotos(services, plan, request, {
          signal,
          onProgress,
        });
      } catch (failure) {
        if (signal.aborted) return null;
        throw failure;
      }
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    isPending,
    /** From 0 to 1. */
    progress: percentage / 100,
    error,
    file: data ?? null,

    startExport(request: ExportRequest) {
      controllerRef.current = new AbortController();
      setPercentage(0);
      mutate(request, {
        onSuccess(file) {
          // The share sheet would cover the notice about missing images.
          if (file?.unreadablePhotos.length === 0) {
            shareFile(file.path, file.mimeType);
          }
        },
      });
    },

    /** Cancels a running export, or discards the result of the last one. */
    resetExport() {
      controllerRef.current?.abort();
      reset();
    },
  };
};

export type PhotoExport = ReturnType<typeof useExportPhotos>;

export const useSharePhoto = () => {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const shareFile = useShareFile();
  const showStorageError = useStorageErrorToast();

  return useMutation({
    mutationKey: ['sharePhoto'],
    mutationFn: (photo: Photo) => stagePhoto(services, photo),
    onSuccess: path => shareFile(path, 'image/jpeg'),
    onError: error =>
      showStorageError(t('The photo could not be shared.'), error),
  });
};
