import type { ComponentType } from "react";

import BrowserOnlyBanner from "./BrowserOnlyBanner";

export interface FileFieldProps {
  chosenName: string | undefined;
  onChoose: (file: File) => void;
}

/** Phones have no document picker here, so they say where to do it. */
const FileField: ComponentType<FileFieldProps> = BrowserOnlyBanner;
export default FileField;
