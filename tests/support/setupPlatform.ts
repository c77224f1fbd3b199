import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// expo-router's test library installs this mock, which lacks APIs that gesture-handler calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
