// A Jest environment with a global setTimeZone. A test sees only a copy of process.env; this module
// runs outside the sandbox, where assigning TZ makes Node reload the zone.
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env';

declare global {
  function setTimeZone(timeZone: string): void;
}

const DEFAULT_TIME_ZONE = process.env.TZ;

export default class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone: string) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent({ name }: { name: string }) {
    if (name === 'test_done' || name === 'teardown') process.env.TZ = DEFAULT_TIME_ZONE;
  }
}
