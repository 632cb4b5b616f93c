import EditorPickForm from "@/components/editor-picks/EditorPickForm";

export default function NewEditorPickRoute() {
  return <EditorPickForm />;
}
