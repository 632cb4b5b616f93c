import { createContext } from "react";

/** Under this context the API hooks send a link's token in place of the sign-in. */
export const LinkTokenContext = createContext<string | null>(null);
