export default function LeftOut() {
  throw new Error("metro.config.js leaves this part of react-native-web out of the build");
}
