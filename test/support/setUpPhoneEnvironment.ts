import 'react-native-gesture-handler/jestSetup';

import { TextDecoder } from 'node:util';

import { cleanupAsync, configure } from '@testing-library/react-native/pure';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// @exodus/bytes sees Node's Buffer and then expects Node's TextDecoder, not Expo's UTF-8 one.
Object.assign(globalThis, { TextDecoder });

// The preset has no XMLHttpRequest, so requests to the test server use axios's Node transport.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

configure({ asyncUtilTimeout: 15_000 });

// The library's own hook yields before it unmounts, and a pending response would then update a
// screen outside `act`.
afterEach(cleanupAsync);
