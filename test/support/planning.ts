import { fireEvent, screen } from '@testing-library/react-native';

import { flushPendingWork, pressByTestId } from './renderApp';

export async function searchStations(query: string) {
  await pressByTestId('tab-planning');
  fireEvent.changeText(screen.getByTestId('station-search'), query);
  await flushPendingWork();
}

export async function addStations(query: string) {
  await searchStations(query);
  fireEvent(screen.getByTestId('station-search'), 'submitEditing');
  await screen.findByTestId('refresh-weather');
  await flushPendingWork();
}
