import MenuImportScreen from "@/components/imports/MenuImportScreen";

export default function MenuImportRoute() {
  return <MenuImportScreen />;
}
