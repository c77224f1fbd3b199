import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

// expo-router's test library installs this mock, which lacks APIs that gesture-handler calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
