import "expo-router";
