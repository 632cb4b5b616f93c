import "@/utils/prepareBrowser";
// Fast Refresh needs this before React.
import "@expo/metro-runtime";
import "expo";
// It brings React's renderer and React Native's components.
import "nativewind/jsx-runtime";
