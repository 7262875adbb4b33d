import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// FlashList's own Jest set-up is broken. Without a measured size it renders every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 90 }),
  };
});

// By default each query result waits for a timer, which a chain of queries lets outlast `act`.
notifyManager.setScheduler(queueMicrotask);

// Long tasks yield by elapsed time. With a timer, the order of events would depend on the load.
Object.assign(globalThis, { requestIdleCallback: queueMicrotask });

// React captures a stack for every element and reads the time for every component. Jest's 100
// frames, and the preset's mock that records each call, make both slow.
Error.stackTraceLimit = 15;
performance.now = Date.now;

configure({ asyncUtilTimeout: 15_000 });
