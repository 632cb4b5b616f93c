/* eslint-disable @typescript-eslint/no-require-imports */

// Naming these keeps them from loading on demand, so that a link waits for no further script. The
// router reads every layout as it starts.
require.context("../app", true, /^\.\/(w|c|wait\/.*|.*_layout)\.tsx$/);

if (process.env.EXPO_OS === "web" && !__DEV__) require("./browserBuild");
else require("expo-router/entry");
