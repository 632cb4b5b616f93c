import type { ComponentType } from "react";

import BrowserOnlyBanner from "./BrowserOnlyBanner";

export interface FileFieldProps {
  chosenName: string | undefined;
  /** What the file may hold at most. */
  limits: string;
  onChoose: (file: File) => void;
}

/** Phones have no document picker here, so they say where to do it. */
const FileField: ComponentType<FileFieldProps> = BrowserOnlyBanner;
export default FileField;
