const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Adds the global `setTimeZone`. Inside a test, `process.env` is a copy and `TZ` has no effect. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
    defaultTimeZone = process.env.TZ;

    async setup() {
        await super.setup();
        this.global.setTimeZone = (timeZone) => {
            process.env.TZ = timeZone;
        };
    }

    handleTestEvent(event) {
        if (event.name === "test_done") process.env.TZ = this.defaultTimeZone;
    }
};
