import { cleanup, configure } from '@testing-library/react-native/pure';

import { stubClaims } from './builders/claim';
import { buildUser } from './builders/user';
import { mockApi, stubResponse } from './mockApi';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A screen's modules load on its first render, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  mockApi.reset();
  stubResponse('GET', '/account', buildUser());
  stubClaims([]);
});

// The library's own cleanup first yields to timers, whose updates then happen outside `act`.
afterEach(cleanup);
