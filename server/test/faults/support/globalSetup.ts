export { buildMockedServer as default } from '../../../dev/mockedServer/serverProcess.js';
