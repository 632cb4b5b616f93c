// react-native-maps has no browser version.
export { default } from "./OutlineMap";
