import { colors } from "./colors";

/** Every screen draws its own header. */
export const stackOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.ground },
};
