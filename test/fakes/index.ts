export { createFakeClock, settle, type FakeClock } from './fake-clock';
export { createFakePhone, type FakePhone } from './fake-phone';
