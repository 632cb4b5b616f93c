import { createContext } from "react";

/** The tab bar covers a screen's bottom inset. A sheet covers the tab bar, and still needs it. */
export const AboveTabBarContext = createContext(false);
