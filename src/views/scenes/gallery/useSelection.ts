import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { PhotoKey } from '~/lib/photos/repository';

/** The local date of each selected photo, by id. It can hold photos whose page has not loaded. */
type SelectedDates = ReadonlyMap<string, string>;

function countByDate(selectedDates: SelectedDates | null) {
  const counts = new Map<string, number>();
  for (const localDate of selectedDates?.values() ?? []) {
    counts.set(localDate, (counts.get(localDate) ?? 0) + 1);
  }
  return counts;
}

export const useSelection = () => {
  // null outside selection mode.
  const [selectedDates, setSelectedDates] = useState<SelectedDates | null>(
    null,
  );
  const dayCounts = useMemo(() => countByDate(selectedDates), [selectedDates]);
  const isSelecting = selectedDates !== null;

  const stopSelecting = () => setSelectedDates(null);
  // Android's back button leaves selection mode before it leaves the scene.
  usePreventRemove(isSelecting, stopSelecting);

  const changeSelection = (change: (dates: Map<string, string>) => void) =>
    setSelectedDates(previous => {
      if (previous === null) return null;
      const dates = new Map(previous);
      change(dates);
      return dates;
    });

  return {
    isSelecting,
    selectedCount: selectedDates?.size ?? 0,
    isSelected: (id: string) => selectedDates?.has(id) ?? false,
    countSelectedOnDay: (localDate: string) => dayCounts.get(localDate) ?? 0,
    listSelectedIds: () => [...(selectedDates?.keys() ?? [])],
    startSelecting: () => setSelectedDates(previous => previous ?? new Map()),
    stopSelecting,
    clearSelection: () => changeSelection(dates => dates.clear()),
    selectPhotos: (keys: PhotoKey[]) =>
      changeSelection(dates =>
        keys.forEach(key => dates.set(key.id, key.localDate)),
      ),
    deselectPhotos: (ids: string[]) =>
      changeSelection(dates => ids.forEach(id => dates.delete(id))),
  };
};

export type Selection = ReturnType<typeof useSelection>;
