// Replaces global.css. NativeWind leaves its components unregistered under Jest.
import "react-native-css-interop/dist/runtime/components";

import { StyleSheet } from "react-native-css-interop";

StyleSheet.registerCompiled(JSON.parse(process.env.TEST_STYLES));
