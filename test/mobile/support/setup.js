import { configure } from '@testing-library/react-native';

// The first render of a test file also loads React Native's lazily required modules.
configure({ asyncUtilTimeout: 20_000 });
