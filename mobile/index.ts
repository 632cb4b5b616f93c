import "./utils/prepareBrowser";
// Before the app, because zod reads its settings when a schema is declared.
import "./utils/configureZod";
import "expo-router/entry";
