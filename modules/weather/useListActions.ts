import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/providers/ToastContext';

import { MAX_STATION_COUNT, useStationList } from './stationListStore';

type ListActions = { addAirports(idents: string[]): boolean; removeAirport(ident: string): void };

/** Changes the pilot's list, and reports a full list or a removal in a toast. */
export function useListActions(): ListActions {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const addIdents = useStationList((state) => state.addIdents);
  const removeIdent = useStationList((state) => state.removeIdent);

  function addAirports(idents: string[]): boolean {
    const isAdded = addIdents(idents);
    if (!isAdded) {
      showToast({
        tone: 'error',
        message: t('weather.search.listFull', { limit: MAX_STATION_COUNT }),
      });
    }
    return isAdded;
  }

  function removeAirport(ident: string): void {
    removeIdent(ident);
    showToast({
      tone: 'success',
      message: t('weather.list.removed', { ident }),
      action: { label: t('weather.list.undo'), onPress: () => addAirports([ident]) },
    });
  }

  return { addAirports, removeAirport };
}
