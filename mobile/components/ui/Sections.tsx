import { Children, type ReactNode } from "react";

import Appear from "./Appear";

interface SectionsProps {
  children: ReactNode;
}

/** Fades its children in one after another. Give it only children that always draw something. */
export default function Sections({ children }: SectionsProps) {
  return Children.map(children, (section, order) =>
    section ? <Appear order={order}>{section}</Appear> : null,
  );
}
