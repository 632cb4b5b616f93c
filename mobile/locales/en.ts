export { default as cards } from "./en/cards";
export { default as common } from "./en/common";
export { default as home } from "./en/home";
export { default as rule } from "./en/rule";
export { default as staff } from "./en/staff";
export { default as tabs } from "./en/tabs";
