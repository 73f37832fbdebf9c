// First, because it installs the mocks that the app's modules need.
export { act, fireEvent, screen, userEvent, waitFor, within } from 'expo-router/testing-library';
export { createJsonResponse, createProblemResponse, faults } from '../../dev/fakeServer';
export * from '../../dev/fakeServer/builders';
export * from '../../dev/fakeServer/helpBuilders';
export { registerCleanup } from './cleanup';
export { enterText, pressButton, pressControl, turnSwitchOn } from './interactions';
export { createPhoneWithFakeServer, launchWithFakeServer } from './launch';
export { createTestMap } from './mapHost';
export { createPhone } from './phone';
export { createFakeServer, createRealServer } from './servers';
