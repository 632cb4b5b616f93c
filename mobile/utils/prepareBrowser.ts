// A phone's engine has all that the app needs.
export {};
