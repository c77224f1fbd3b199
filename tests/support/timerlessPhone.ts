import { createTestPhone } from './testPhone';

/** A phone on which no timeout ever runs, as on a locked Android phone. */
export function createTimerlessPhone() {
  const phone = createTestPhone();
  phone.clock.scheduleTimeout = () => () => {};
  return phone;
}
